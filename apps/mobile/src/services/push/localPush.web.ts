import type { PushService, PushSubject } from './PushService';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const listeners = new Set<(about: PushSubject) => void>();
const isSupported = 'Notification' in window;

/** A browser can notify only while the app is open in it. */
export const pushService: PushService = {
  register: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  onNotification(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },
  async schedule({ id, title, body, showAt, about }) {
    const show = (): void => {
      new Notification(title, { body, tag: id }).onclick = () =>
        listeners.forEach((listener) => listener(about));
    };
    clearTimeout(timers.get(id));
    timers.set(id, setTimeout(show, showAt - Date.now()));
  },
  // A timer ends with its page.
  mayHaveDropped: async (id) => !timers.has(id),
  cancel: async (id) => clearTimeout(timers.get(id)),
  cancelAll: async () => timers.forEach(clearTimeout),
};
