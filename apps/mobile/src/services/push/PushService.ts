/** The warning that a tap leads to. */
export interface PushSubject {
  kind?: string;
  date?: string;
  plotId?: string;
}

export interface PushMessage {
  /** Scheduling the same id again replaces the message. */
  id: string;
  title: string;
  body: string;
  /** By the device's own clock. A time that has passed means at once. */
  showAt: number;
  about: PushSubject;
}

/** Notifications with no vendor: the device schedules them itself. */
export interface PushService {
  /** Asks for permission, and answers whether it was given. */
  register(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Calls back when a notification is tapped, even the one that started the app. Returns how to stop. */
  onNotification(callback: (about: PushSubject) => void): () => void;
  schedule(message: PushMessage): Promise<void>;
  /** Of a message whose time has passed: true unless there is a sign that it was shown. */
  mayHaveDropped(id: string): Promise<boolean>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
}
