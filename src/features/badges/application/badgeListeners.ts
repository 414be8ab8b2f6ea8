import type { StartListening } from '../../../app/store/storeTypes';

export function addBadgeListeners(startListening: StartListening): void {}
