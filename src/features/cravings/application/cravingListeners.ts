import type { StartListening } from '../../../app/store/storeTypes';
import { activateApp } from '../../../shared/system/systemSlice';
import { abandonExpiredCravings } from './cravingThunks';

export function addCravingListeners(startListening: StartListening): void {
  startListening({
    actionCreator: activateApp,
    // A failure needs no message: Today hides expired cravings, and the next activation retries.
    effect: (_action, { dispatch }) => dispatch(abandonExpiredCravings()).catch(() => undefined),
  });
}
