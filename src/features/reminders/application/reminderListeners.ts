import type { StartListening } from '../../../app/store/storeTypes';
import { activateApp } from '../../../shared/system/systemSlice';
import { selectLocalization } from '../../preferences/application/languageSelectors';
import { haveReminderInputsChanged, planReminders } from './planReminders';

export function addReminderListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      activateApp.match(action) || haveReminderInputsChanged(state, previousState),
    effect: async (_action, listener) => {
      const { reminderScheduler } = listener.extra;
      // A cancelled rebuild stops at its `pause`, and the scheduler keeps the call order, so the last one wins.
      listener.cancelActiveListeners();
      try {
        const isGranted = await listener.pause(reminderScheduler.hasPermission());
        const reminders = isGranted ? planReminders(listener.getState(), new Date()) : [];
        if (reminders.length > 0) {
          const { i18n } = selectLocalization(listener.getState());
          await listener.pause(reminderScheduler.setUpChannel(i18n.t('reminders:channel')));
        }
        await reminderScheduler.replaceReminders(reminders);
      } catch {
        // Either a newer rebuild took over, or the scheduler failed and the next foreground retries.
      }
    },
  });
}
