export type NotificationPermission = 'granted' | 'denied';

export interface ReminderScheduler {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<NotificationPermission>;
  /** Reads the current permission and never prompts. */
  permission(): Promise<NotificationPermission>;
  /** Replaces the daily reminder. It first fires at `time`, then daily at that local time. */
  schedule(time: Date, text: string): Promise<void>;
  cancel(): Promise<void>;
}

/** `inexact`: the alert is scheduled, but Android may deliver it late. */
export type TimerAlertResult = 'exact' | 'inexact' | 'denied';

export interface TimerAlert {
  /** Replaces the pending alert. It may prompt for permission, unless `canPrompt` is false. */
  set(time: Date, text: string, options?: { canPrompt?: boolean }): Promise<TimerAlertResult>;
  cancel(): Promise<void>;
  /** Opens the Android setting that allows exact alarms. */
  openAlarmSettings(): Promise<void>;
}
