import { toMonthKey, type MonthKey } from '../../../shared/date/localDate';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import { writeOrFreeSpace } from '../../../shared/storage/storageErrors';
import { decodeValue, encodeValue } from '../../../shared/storage/storedFormat';
import type { Craving } from '../domain/craving';
import {
  listChangedMonthKeys,
  listSupersededEntries,
  planMonthWrites,
  type DiaryChange,
  type MonthWrite,
} from '../domain/diaryChange';
import type { DiaryMonth, DiaryMonths, RecordKey } from '../domain/diaryMonth';
import { listPhotoPaths, type FoodEntry } from '../domain/foodEntry';
import {
  createPendingOperation,
  pendingOperationSchema,
  planRepair,
  type PendingOperation,
} from '../domain/pendingOperation';
import { MonthStorage } from './MonthStorage';
import type { PhotoStorage } from './services';

const PENDING_OPERATION_KEY = 'diary:pendingOperation';
const pendingOperationFormat = { schema: pendingOperationSchema };

/** Entries, cravings and their photos. Callers serialize changes through the write queue; see `changeDiary`. */
export class DiaryRepository {
  private readonly monthStorage: MonthStorage;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly photoStorage: PhotoStorage,
  ) {
    this.monthStorage = new MonthStorage(storage);
  }

  /** The months that hold records, oldest first. */
  listMonthKeys(): Promise<MonthKey[]> {
    return this.monthStorage.listMonthKeys();
  }

  /** Rejects if the month is unreadable. Nothing then overwrites it, because every change reads first. */
  readMonth(monthKey: MonthKey): Promise<DiaryMonth> {
    return this.monthStorage.readMonth(monthKey);
  }

  async findEntry({ id, localDate }: RecordKey): Promise<FoodEntry | undefined> {
    return (await this.readMonth(toMonthKey(localDate))).entries.find((entry) => entry.id === id);
  }

  async findCraving({ id, localDate }: RecordKey): Promise<Craving | undefined> {
    return (await this.readMonth(toMonthKey(localDate))).cravings.find((craving) => craving.id === id);
  }

  /** Applies `change` wholly or not at all, and returns the months that it changed. */
  async applyChange(change: DiaryChange): Promise<DiaryMonths> {
    const earlierOperation = await this.reconcilePendingOperation();
    const storedMonths = await this.readMonths(listChangedMonthKeys(change));
    const operation = createPendingOperation(storedMonths, change, earlierOperation);
    const { writes, months } = planMonthWrites(storedMonths, change);

    const writeChange = async () => {
      await this.storage.setItem(PENDING_OPERATION_KEY, encodeValue(pendingOperationFormat, operation));
      for (const { sourceUri, path } of change.photoCopies ?? [])
        await this.photoStorage.copyPhoto(sourceUri, path);
      await this.writeMonths(writes);
    };
    const isDeletion = change.removedEntries !== undefined && change.entries === undefined;
    const deleteRemovedPhotos = () =>
      this.deletePhotos(listSupersededEntries(storedMonths, change).flatMap(listPhotoPaths));

    try {
      await (isDeletion ? writeOrFreeSpace(writeChange, deleteRemovedPhotos) : writeChange());
      return months;
    } finally {
      await this.tryRepair(operation);
    }
  }

  /** Repairs what an interrupted change left. Returns the operation if it must stay pending for another try. */
  async reconcilePendingOperation(): Promise<PendingOperation | null> {
    const text = await this.storage.getItem(PENDING_OPERATION_KEY);
    if (text === null) return null;
    const operation = decodeValue(pendingOperationFormat, text);
    return (await this.tryRepair(operation)) ? null : operation;
  }

  /** A failed repair is not the caller's failure: the operation stays stored for the next change or launch. */
  private async tryRepair(operation: PendingOperation): Promise<boolean> {
    try {
      const months = await this.readMonths(operation.monthKeys);
      const { change, unreferencedPaths } = planRepair(operation, months);
      await this.writeMonths(planMonthWrites(months, change).writes);
      await this.deletePhotos(unreferencedPaths);
      await this.storage.removeItem(PENDING_OPERATION_KEY);
      return true;
    } catch {
      return false;
    }
  }

  private async readMonths(monthKeys: readonly MonthKey[]): Promise<DiaryMonths> {
    const months: DiaryMonths = {};
    for (const monthKey of monthKeys) months[monthKey] = await this.readMonth(monthKey);
    return months;
  }

  private async writeMonths(writes: readonly MonthWrite[]): Promise<void> {
    const attemptedWrites: MonthWrite[] = [];
    try {
      for (const write of writes) {
        attemptedWrites.unshift(write);
        await this.monthStorage.writeMonth(write.monthKey, write.month);
      }
    } catch (error) {
      // If undoing fails too, the months are as an interruption leaves them, and the repair completes the change.
      await this.undoWrites(attemptedWrites).catch(() => undefined);
      throw error;
    }
  }

  private async undoWrites(writes: readonly MonthWrite[]): Promise<void> {
    for (const { monthKey, previousMonth } of writes)
      await this.monthStorage.writeMonth(monthKey, previousMonth);
  }

  private async deletePhotos(paths: readonly string[]): Promise<void> {
    for (const path of paths) await this.photoStorage.deletePhoto(path);
  }
}
