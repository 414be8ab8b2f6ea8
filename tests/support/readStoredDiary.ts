import { createFakeServices, type FakeServices } from '../../dev/createFakeServices';
import { DiaryRepository } from '../../src/features/diary/application/DiaryRepository';

/** Every stored entry and craving, and every photo path. Injected faults do not affect it. */
export async function readStoredDiary({ disk }: FakeServices) {
  const { storage, photoStorage } = createFakeServices(disk);
  const repository = new DiaryRepository(storage, photoStorage);
  const months = await Promise.all(
    (await repository.listMonthKeys()).map((key) => repository.readMonth(key)),
  );
  return {
    entries: months.flatMap((month) => month.entries),
    cravings: months.flatMap((month) => month.cravings),
    photoPaths: [...disk.photoFiles.keys()].sort(),
  };
}
