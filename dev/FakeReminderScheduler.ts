import type { Reminder, ReminderScheduler } from '../src/features/reminders/application/ReminderScheduler';
import { FakePermission } from './FakePermission';

export class FakeReminderScheduler extends FakePermission implements ReminderScheduler {
  reminders: readonly Reminder[] = [];
  channelName: string | null = null;
  private readonly listeners = new Set<() => void>();

  setUpChannel(name: string): Promise<void> {
    this.channelName = name;
    return Promise.resolve();
  }

  replaceReminders(reminders: readonly Reminder[]): Promise<void> {
    this.reminders = reminders;
    return Promise.resolve();
  }

  cancelReminders(): Promise<void> {
    return this.replaceReminders([]);
  }

  onReminderOpened(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  openReminder(): void {
    for (const listener of this.listeners) listener();
  }
}
