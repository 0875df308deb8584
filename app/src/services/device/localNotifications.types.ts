export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface LocalNotifications {
  show(notification: LocalNotification): Promise<void>;
  /** Takes everything that this app showed out of Notification Centre, pushes too. */
  clear(): Promise<void>;
}
