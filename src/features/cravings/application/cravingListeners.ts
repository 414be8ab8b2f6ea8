import type { StartListening } from '../../../app/store/storeTypes';

export function addCravingListeners(startListening: StartListening): void {}
