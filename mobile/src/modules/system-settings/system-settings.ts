/** Opens pages of the phone's Settings app. */
export interface SystemSettings {
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
}
