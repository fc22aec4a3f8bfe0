export interface TimerAlertLabel {
  title: string;
  body: string;
  /** The app link that a tap on the alert opens. */
  url: string;
}

export interface PendingAlert {
  id: string;
  endsAt: number;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Alerts that the phone delivers while the app is closed. Times are epoch milliseconds. */
export interface TimerAlerts {
  /** Replaces any pending alert that has the same `id`. */
  schedule(id: string, endsAt: number, label: TimerAlertLabel): Promise<void>;
  /** Removes the alert, whether it is pending or already delivered. */
  cancel(id: string): Promise<void>;
  listPending(): Promise<PendingAlert[]>;
  /** Creates or renames the Android channel. It must exist before permission is requested. */
  setChannelName(channelName: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False when Android withholds exact alarms, which can delay an alert by an hour. */
  canScheduleExactly(): Promise<boolean>;
}
