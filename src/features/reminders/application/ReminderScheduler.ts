import type { PermissionService } from '../../../shared/system/PermissionService';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

/** `replaceReminders` and `cancelReminders` take effect in the order of their calls. */
export interface ReminderScheduler extends PermissionService {
  /** Creates or renames Android's notification channel. Android 13 shows no permission prompt without it. */
  setUpChannel(name: string): Promise<void>;
  /** Replaces every scheduled reminder with `reminders`. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  cancelReminders(): Promise<void>;
  /** Calls `listener` when the user opens a reminder. Returns the unsubscribe function. */
  onReminderOpened(listener: () => void): () => void;
}
