export interface PushMessage {
  /** Scheduling the same id again replaces the message. */
  id: string;
  title: string;
  body: string;
  /** An instant; one that has passed means at once. */
  notifyAt: string;
}

/** Notifications with no vendor: the device schedules them itself. */
export interface PushService {
  /** Asks for permission, and answers whether it was given. */
  register(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Calls back when a notification is tapped, even the one that started the app. Returns how to stop. */
  onNotification(callback: () => void): () => void;
  schedule(message: PushMessage): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
