import type { PermissionService } from '../../../shared/system/PermissionService';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface ReminderScheduler extends PermissionService {
  /** Replaces every scheduled reminder with `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  cancelReminders(): Promise<void>;
  /** Calls `listener` when the user opens a reminder. Returns the unsubscribe function. */
  onReminderOpened(listener: () => void): () => void;
}
