import type { StartListening } from '../../../app/store/storeTypes';

export function addPlusListeners(startListening: StartListening): void {}
