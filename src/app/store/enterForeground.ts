import { tickClock } from '../../shared/date/clockSlice';
import { activateApp, setDeviceLocale } from '../../shared/system/systemSlice';
import type { AppThunk } from './storeTypes';

/** Catches up with the device, then lets the features' listeners refresh what they own. */
export function enterForeground(): AppThunk {
  return (dispatch, _getState, { system }) => {
    dispatch(tickClock());
    dispatch(setDeviceLocale(system.getLocale()));
    dispatch(activateApp());
  };
}
