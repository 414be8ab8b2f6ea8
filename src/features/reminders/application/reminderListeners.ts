import type { StartListening } from '../../../app/store/storeTypes';

export function addReminderListeners(startListening: StartListening): void {}
