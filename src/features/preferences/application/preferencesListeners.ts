import type { AppThunk, StartListening } from '../../../app/store/storeTypes';
import { isRtlLanguage } from '../../../shared/i18n/languages';
import { activateApp } from '../../../shared/system/systemSlice';
import { selectLanguage } from './languageSelectors';
import { selectSettings, updateSettings } from './preferencesSlice';

/** React Native reads the layout direction at start only, so a change needs one reload. */
function applyLayoutDirection(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { system, persistence, writeQueue }) => {
    const isRtl = isRtlLanguage(selectLanguage(getState()));
    const direction = isRtl ? 'rtl' : 'ltr';
    system.setRtl(isRtl);

    if (system.isRtl() === isRtl) {
      dispatch(updateSettings({ pendingDirection: null }));
    } else if (selectSettings(getState()).pendingDirection !== direction) {
      dispatch(updateSettings({ pendingDirection: direction }));
      // A reload before the language is stored would lose it. The failed write has its own message.
      await persistence.flush().then(
        () => writeQueue.runExclusive(() => system.reloadApp()),
        () => undefined,
      );
    }
  };
}

export function addPreferencesListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      activateApp.match(action) ||
      (updateSettings.match(action) && selectLanguage(state) !== selectLanguage(previousState)),
    effect: (_action, { dispatch }) => dispatch(applyLayoutDirection()),
  });
}
