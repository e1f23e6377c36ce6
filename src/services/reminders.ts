export type ReminderPermission = 'granted' | 'denied' | 'unsupported';

export interface ReminderText {
  /** The name under which Android's settings list these notifications. */
  channel: string;
  title: string;
  body: string;
}

export interface ReminderService {
  /** Never prompts. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(text: ReminderText): Promise<ReminderPermission>;
  /** Replaces whatever was scheduled. */
  schedule(times: Date[], text: ReminderText): Promise<void>;
}
