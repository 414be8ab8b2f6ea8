import * as v from 'valibot';
import { toMonthKey, type MonthKey } from '../../../shared/date/localDate';
import type { KeyValueStorage } from '../../../shared/storage/KeyValueStorage';
import { ValueTooLargeError, writeOrFreeSpace } from '../../../shared/storage/storageErrors';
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
  addPendingOperation,
  mergeOperations,
  pendingOperationSchema,
  planRepair,
  type PendingOperation,
} from '../domain/pendingOperation';
import { MonthStorage } from './MonthStorage';
import type { PhotoStorage } from './services';

const PENDING_OPERATION_KEY = 'diary:pendingOperation';
const pendingOperationsFormat = { schema: v.array(pendingOperationSchema) };

/** Entries, cravings and their photos. Callers serialize changes through the write queue; see `changeDiary`. */
export class DiaryRepository {
  private readonly monthStorage: MonthStorage;
  private readonly repairedMonthKeys: MonthKey[] = [];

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
    // Earlier operations are repaired afterwards, because `change` was derived from the unrepaired months.
    const earlierOperations = await this.readOperations();
    const storedMonths = await this.readMonths(listChangedMonthKeys(change));
    const operations = addPendingOperation(earlierOperations, storedMonths, change);
    const { writes, months } = planMonthWrites(storedMonths, change);

    const writeChange = async () => {
      await this.writeOperations(operations);
      for (const { sourceUri, path } of change.photoCopies ?? []) {
        await this.photoStorage.copyPhoto(sourceUri, path);
      }
      await this.writeMonths(writes);
    };
    const isDeletion = change.removedEntries !== undefined && change.entries === undefined;
    const deleteRemovedPhotos = () =>
      this.deletePhotos(listSupersededEntries(storedMonths, change).flatMap(listPhotoPaths));

    try {
      await (isDeletion ? writeOrFreeSpace(writeChange, deleteRemovedPhotos) : writeChange());
      return months;
    } finally {
      await this.repairOperations(operations);
    }
  }

  /** Repairs what interrupted changes left. Returns what must stay pending for another try. */
  async reconcilePendingOperation(): Promise<PendingOperation | null> {
    const operations = await this.readOperations();
    return operations.length === 0 ? null : mergeOperations(await this.repairOperations(operations));
  }

  /** The months that repairs have written since the last call. Their copies in memory are outdated. */
  takeRepairedMonthKeys(): MonthKey[] {
    return this.repairedMonthKeys.splice(0);
  }

  private async readOperations(): Promise<PendingOperation[]> {
    const text = await this.storage.getItem(PENDING_OPERATION_KEY);
    return text === null ? [] : decodeValue(pendingOperationsFormat, text);
  }

  private async writeOperations(operations: PendingOperation[]): Promise<void> {
    if (operations.length === 0) return this.storage.removeItem(PENDING_OPERATION_KEY);
    await this.storage.setItem(PENDING_OPERATION_KEY, encodeValue(pendingOperationsFormat, operations));
  }

  /** Returns the operations whose repair failed. They stay stored for the next change or launch. Never rejects. */
  private async repairOperations(operations: readonly PendingOperation[]): Promise<PendingOperation[]> {
    const failedOperations: PendingOperation[] = [];
    for (const operation of operations) {
      await this.repairOperation(operation).catch(() => failedOperations.push(operation));
    }
    // A repair is idempotent, so a finished operation that stays stored does no harm.
    await this.writeOperations(failedOperations).catch(() => undefined);
    return failedOperations;
  }

  private async repairOperation(operation: PendingOperation): Promise<void> {
    const months = await this.readMonths(operation.monthKeys);
    const { change, unreferencedPaths } = planRepair(operation, months);
    this.repairedMonthKeys.push(...listChangedMonthKeys(change));
    await this.writeMonths(planMonthWrites(months, change).writes);
    await this.deletePhotos(unreferencedPaths);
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
      // An oversized value never reached the storage, so that write needs no undo.
      if (error instanceof ValueTooLargeError) attemptedWrites.shift();
      // If undoing fails too, the months are as an interruption leaves them, and the repair completes the change.
      await this.undoWrites(attemptedWrites).catch(() => undefined);
      throw error;
    }
  }

  private async undoWrites(writes: readonly MonthWrite[]): Promise<void> {
    for (const { monthKey, previousMonth } of writes) {
      await this.monthStorage.writeMonth(monthKey, previousMonth);
    }
  }

  private async deletePhotos(paths: readonly string[]): Promise<void> {
    for (const path of paths) await this.photoStorage.deletePhoto(path);
  }
}
