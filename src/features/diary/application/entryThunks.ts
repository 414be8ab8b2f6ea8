import type { AppThunk } from '../../../app/store/storeTypes';
import { toLocalDate, toMonthKey } from '../../../shared/date/localDate';
import { createLaterTimestamp, createTimestamp } from '../../../shared/date/timestamp';
import { resolveCraving, type Outcome } from '../domain/craving';
import type { RecordKey } from '../domain/diaryMonth';
import type { DraftPhoto } from '../domain/entryDraft';
import { estimateSugarGrams } from '../domain/estimateSugarGrams';
import type { EntryFields, EntryPortion, FoodEntry } from '../domain/foodEntry';
import { changeDiary } from './diaryThunks';
import { preparePhotoFiles } from './entryPhotos';
import { recordRecentFood, selectRecentFoods } from './recentFoodsSlice';

/** The craving that an entry resolves. */
export interface CravingLink extends RecordKey {
  outcome: Exclude<Outcome, 'none'>;
}

/** `keep` leaves the coordinates, `current` adds the device's after the save, and `none` removes them. */
type LocationChoice = 'keep' | 'current' | 'none';

interface NewEntry {
  /** Chosen when the form opens, so that a retried save cannot add a second entry. */
  id: string;
  fields: EntryFields;
  photo: DraftPhoto;
  location?: LocationChoice;
  cravingLink?: CravingLink;
}

interface EntryEdit {
  fields: EntryFields;
  /** Omitted to keep the stored files. */
  photo?: DraftPhoto;
  location?: LocationChoice;
}

const NO_COORDINATES = { latApprox: null, lonApprox: null };

/** Runs after the save, which therefore never waits for a fix. If it fails, the entry has no coordinates. */
function addCurrentLocation(key: RecordKey): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { locationProvider }) => {
    const coordinates = await locationProvider.getApproximateCoordinates();
    if (coordinates === null) return;
    const location = { latApprox: coordinates.latitude, lonApprox: coordinates.longitude };
    await dispatch(
      changeDiary(async (repository) => {
        const entry = await repository.findEntry(key);
        return entry
          ? { entries: [{ ...entry, ...location, updatedAt: createLaterTimestamp(entry.updatedAt) }] }
          : null;
      }),
    ).catch(() => undefined);
  };
}

function pickPortion({ portionGrams, portionLabelKey, portionCount }: EntryPortion): EntryPortion {
  return { portionGrams, portionLabelKey, portionCount };
}

/**
 * Applies a same-day correction to the recent foods, or the next form would preselect the mistake. An entry after a
 * craving is skipped, because it can be a smaller portion.
 */
function correctRecentFood(storedEntry: FoodEntry, fields: EntryFields): AppThunk {
  return (dispatch, getState) => {
    const recentFood = selectRecentFoods(getState()).find(
      (food) => food.categoryId === storedEntry.categoryId,
    );
    const isSourceOfUsualPortion =
      storedEntry.cravingId === null &&
      toLocalDate(new Date(storedEntry.createdAt)) === toLocalDate(new Date()) &&
      recentFood?.usualPortion?.portionGrams === storedEntry.portionGrams;
    if (isSourceOfUsualPortion) {
      dispatch(recordRecentFood({ categoryId: fields.categoryId, usualPortion: pickPortion(fields) }));
    }
  };
}

export function saveEntry({ id, fields, photo, location, cravingLink }: NewEntry): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const currentDate = toLocalDate(new Date());
    if (fields.localDate > currentDate) {
      throw new RangeError(`localDate must be at most ${currentDate}, received ${fields.localDate}`);
    }
    await dispatch(
      changeDiary(async (repository) => {
        const { paths, photoCopies } = await dispatch(preparePhotoFiles(photo));
        const craving = cravingLink && (await repository.findCraving(cravingLink));
        const timestamp = createTimestamp();
        const entry: FoodEntry = {
          id,
          createdAt: timestamp,
          updatedAt: timestamp,
          ...fields,
          ...paths,
          ...NO_COORDINATES,
          sugarGrams: estimateSugarGrams(fields),
          cravingId: craving?.id ?? null,
        };
        return {
          entries: [entry],
          cravings: craving && [resolveCraving(craving, cravingLink.outcome)],
          photoCopies,
        };
      }),
    );

    const usualPortion = cravingLink?.outcome === 'smaller' ? null : pickPortion(fields);
    dispatch(recordRecentFood({ categoryId: fields.categoryId, usualPortion }));
    if (location === 'current') void dispatch(addCurrentLocation({ id, localDate: fields.localDate }));
  };
}

export function updateEntry(key: RecordKey, { fields, photo, location }: EntryEdit): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let storedEntry: FoodEntry | undefined;
    await dispatch(
      changeDiary(async (repository) => {
        storedEntry = await repository.findEntry(key);
        if (!storedEntry) throw new Error(`No entry has id ${key.id} and localDate ${key.localDate}`);
        const photoFiles = photo && (await dispatch(preparePhotoFiles(photo)));
        const entry: FoodEntry = {
          ...storedEntry,
          ...fields,
          ...photoFiles?.paths,
          ...(location === 'none' && NO_COORDINATES),
          sugarGrams: estimateSugarGrams(fields),
          updatedAt: createLaterTimestamp(storedEntry.updatedAt),
        };
        const isMoved = toMonthKey(entry.localDate) !== toMonthKey(storedEntry.localDate);
        return {
          entries: [entry],
          removedEntries: isMoved ? [storedEntry] : [],
          photoCopies: photoFiles?.photoCopies,
        };
      }),
    );
    if (storedEntry) dispatch(correctRecentFood(storedEntry, fields));
    if (location === 'current') {
      void dispatch(addCurrentLocation({ id: key.id, localDate: fields.localDate }));
    }
  };
}

/** A linked craving stays resolved. */
export function deleteEntry(key: RecordKey): AppThunk<Promise<void>> {
  return changeDiary(() => ({ removedEntries: [key] }));
}
