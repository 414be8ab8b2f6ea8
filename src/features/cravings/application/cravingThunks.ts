import type { AppThunk } from '../../../app/store/storeTypes';
import { toLocalDate, toLocalTime, type MonthKey } from '../../../shared/date/localDate';
import { createLaterTimestamp, createTimestamp } from '../../../shared/date/timestamp';
import { changeDiary } from '../../diary/application/diaryThunks';
import { resolveCraving, type Craving } from '../../diary/domain/craving';
import type { RecordKey } from '../../diary/domain/diaryMonth';
import { selectUnlockedSkills } from '../../skills/application/skillSelectors';
import { abandonCraving, isExpired } from '../domain/openCravings';
import { rankSkills, type CravingSituation } from '../domain/rankSkills';

/** A craving from the last two hours of a month can still be open when the next month gets its first record. */
const SCANNED_MONTH_COUNT = 2;

/**
 * Updates the craving at `previousKey` while it is open, and otherwise stores a new open craving.
 * Resolves with the key of the stored craving.
 */
export function saveOpenCraving(
  situation: CravingSituation,
  previousKey?: RecordKey,
): AppThunk<Promise<RecordKey>> {
  return async (dispatch, getState, { system }) => {
    const suggestedSkillIds = rankSkills(selectUnlockedSkills(getState()), situation).map(({ id }) => id);
    const now = new Date();
    const timestamp = createTimestamp();
    let craving: Craving = {
      id: system.createId(),
      createdAt: timestamp,
      updatedAt: timestamp,
      localDate: toLocalDate(now),
      localTime: toLocalTime(now),
      ...situation,
      suggestedSkillIds,
      outcome: null,
      state: 'open',
    };
    await dispatch(
      changeDiary(async (repository) => {
        const storedCraving = previousKey && (await repository.findCraving(previousKey));
        if (storedCraving?.state === 'open') {
          const updatedAt = createLaterTimestamp(storedCraving.updatedAt);
          craving = { ...storedCraving, ...situation, suggestedSkillIds, updatedAt };
        }
        return { cravings: [craving] };
      }),
    );
    return { id: craving.id, localDate: craving.localDate };
  };
}

/** Resolves with the outcome `none`. `saveEntry` resolves the three food outcomes. */
export function resolveWithoutFood(key: RecordKey): AppThunk<Promise<void>> {
  return changeDiary(async (repository) => {
    const craving = await repository.findCraving(key);
    if (!craving) throw new Error(`No craving has id ${key.id} and localDate ${key.localDate}`);
    return craving.state === 'resolved' ? null : { cravings: [resolveCraving(craving, 'none')] };
  });
}

function abandonInMonth(monthKey: MonthKey): AppThunk<Promise<void>> {
  return changeDiary(async (repository) => {
    const { cravings } = await repository.readMonth(monthKey);
    const expiredCravings = cravings.filter((craving) => isExpired(craving, Date.now()));
    return expiredCravings.length > 0 ? { cravings: expiredCravings.map(abandonCraving) } : null;
  });
}

/** Each month is a separate change, so that an unreadable month does not block the other. */
export function abandonExpiredCravings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { diaryRepository }) => {
    const monthKeys = (await diaryRepository.listMonthKeys()).slice(-SCANNED_MONTH_COUNT);
    await Promise.all(monthKeys.map((monthKey) => dispatch(abandonInMonth(monthKey))));
  };
}
