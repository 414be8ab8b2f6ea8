import { createFakeServices, type FakeDisk } from '../../dev/createFakeServices';
import { createAppStore } from '../../src/app/store/createAppStore';
import { getProfile } from '../../src/features/backup/application/profile';
import { selectLoadedMonths } from '../../src/features/diary/application/diarySlice';
import { listPhotoPaths } from '../../src/features/diary/domain/foodEntry';
import { preferencesFormat } from '../../src/features/preferences/application/preferencesSlice';
import { streakFormat } from '../../src/features/streak/application/streakSlice';
import { getSliceKey } from '../../src/shared/storage/loadPersistedReducer';
import { decodeValue, type StoredFormat } from '../../src/shared/storage/storedFormat';
import { readStoredDiary } from '../support/readStoredDiary';
import { copyDisk, type AppProcess } from './appProcess';

export type StoredState = Awaited<ReturnType<typeof readStoredState>>;

function readSlice<State>({ values }: FakeDisk, sliceName: string, format: StoredFormat<State>) {
  const text = values.get(getSliceKey(sliceName));
  return text === undefined ? undefined : decodeValue(format, text);
}

/** The records by id, each photo as its content. File names and `updatedAt` differ between runs and are omitted. */
export async function readStoredState(disk: FakeDisk) {
  const { entries, cravings, photoPaths } = await readStoredDiary(createFakeServices(disk));
  const referencedPaths = entries.flatMap(listPhotoPaths);
  return {
    entries: sortById(entries).map((entry) => {
      const { photoPath, thumbnailPath, cutoutPath, createdAt, updatedAt, ...fields } = entry;
      return { ...fields, photos: listPhotoPaths(entry).map((path) => disk.photoFiles.get(path)) };
    }),
    cravings: sortById(cravings).map(({ createdAt, updatedAt, ...fields }) => fields),
    checkInDates: Object.keys(readSlice(disk, 'streak', streakFormat)?.checkIns ?? {}).sort(),
    isOnboarded: readSlice(disk, 'preferences', preferencesFormat)?.onboarded ?? false,
    orphanPaths: photoPaths.filter((path) => !referencedPaths.includes(path)),
    transientKeys: [...disk.values.keys()].filter((key) => !/^(slice|diary:month):/.test(key)),
  };
}

function sortById<Item extends { id: string }>(records: readonly Item[]): Item[] {
  return [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export async function expectMemoryToEqualStorage({ store, services }: AppProcess): Promise<void> {
  // A store without the launch sequence, so that reading repairs nothing.
  const stored = await createAppStore(createFakeServices(copyDisk(services.disk)));
  expect(getProfile(store.getState())).toEqual(getProfile(stored.store.getState()));
  for (const [monthKey, month] of Object.entries(selectLoadedMonths(store.getState()))) {
    expect(month).toEqual(await stored.context.diaryRepository.readMonth(monthKey));
  }
}
