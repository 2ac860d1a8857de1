import { SECOND_MS } from '@farm/domain/durations';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';
import type { PushService } from './PushService';

const channelId = 'weather-warnings';
/** Scheduled or tapped since the app started, so the phone was not off when they fell due. */
const witnessed = new Set<string>();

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
    const tapped = ({ notification: { request } }: Notifications.NotificationResponse): void => {
      witnessed.add(request.identifier);
      Notifications.clearLastNotificationResponse();
      callback(request.content.data ?? {});
    };
    const last = Notifications.getLastNotificationResponse();
    if (last) tapped(last);
    const subscription = Notifications.addNotificationResponseReceivedListener(tapped);
    return () => subscription.remove();
  },

  async schedule({ id, title, body, showAt: date, about }) {
    witnessed.add(id);
    // One that shows at once would leave an earlier alarm with its id to ring as well.
    await Notifications.cancelScheduledNotificationAsync(id);
    // iOS drops a date's milliseconds, and throws if it is then not ahead.
    const trigger =
      date > Date.now() + 2 * SECOND_MS
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }
        : { channelId };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { ...about } },
      trigger,
    });
  },

  // After a restart, Android deletes what fell due while it was off. One that was swiped away looks the same.
  async mayHaveDropped(id) {
    if (Platform.OS !== 'android') return false;
    const tapped = Notifications.getLastNotificationResponse()?.notification;
    const shown = [tapped, ...(await Notifications.getPresentedNotificationsAsync())];
    return !witnessed.has(id) && !shown.some((notification) => notification?.request.identifier === id);
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
