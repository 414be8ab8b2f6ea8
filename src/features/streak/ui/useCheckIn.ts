import { selectCurrentLocalDate } from '../../../shared/date/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/hooks/storeHooks';
import { playHaptic } from '../../../shared/ui';
import { recordCheckIn, selectIsCheckedInOn } from '../application/streakSlice';

export function useCheckIn() {
  const dispatch = useAppDispatch();
  const isCheckedIn = useAppSelector((state) => selectIsCheckedInOn(state, selectCurrentLocalDate(state)));

  function checkIn() {
    dispatch(recordCheckIn());
    playHaptic('success');
  }

  return { isCheckedIn, checkIn };
}
