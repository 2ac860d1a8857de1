import { SECOND_MS } from '@farm/domain/durations';
import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n/i18n';
import type { PushService } from './PushService';

const channelId = 'weather-warnings';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const pushService: PushService = {
  async register() {
    // Android 13 shows its prompt only once the app has a channel. iOS ignores this call.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: i18n.t('warningAlerts.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,

  onNotification(callback) {
    const tapped = (): void => {
      Notifications.clearLastNotificationResponse();
      callback();
    };
    if (Notifications.getLastNotificationResponse()) tapped();
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
  },

  async schedule({ id, title, body, notifyAt }) {
    const date = Date.parse(notifyAt);
    // iOS drops a date's milliseconds, and throws if it is then not ahead.
    const trigger =
      date > Date.now() + 2 * SECOND_MS
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
        : { channelId };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger,
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
