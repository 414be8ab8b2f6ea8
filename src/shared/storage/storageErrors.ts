export class StorageFullError extends Error {
  constructor(cause?: unknown) {
    super('The device has no free storage', { cause });
  }
}

export class ValueTooLargeError extends Error {
  constructor(maxByteCount: number) {
    super(`A stored value must not exceed ${maxByteCount} bytes`);
  }
}

/** Neither AsyncStorage nor expo-file-system has an error code for a full disk, only these messages. */
const FULL_DISK_MESSAGE = /disk is full|failed to write|ENOSPC|no space left|enough space|out of space/i;

/** Rethrows a library's write error, as `StorageFullError` if it reports a full disk. */
export function rethrowWriteError(error: unknown): never {
  throw FULL_DISK_MESSAGE.test(String(error)) ? new StorageFullError(error) : error;
}

/** Runs `write`; on a full disk runs `freeSpace` and tries once more. A deletion must work without free space. */
export async function writeOrFreeSpace(write: () => Promise<void>, freeSpace: () => Promise<void>) {
  try {
    await write();
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
    await freeSpace();
    await write();
  }
}

/** The key of the message that tells the user why a write failed. */
export function getWriteErrorKey(error: unknown) {
  if (error instanceof StorageFullError) return 'common:errors.storageFull';
  if (error instanceof ValueTooLargeError) return 'common:errors.monthFull';
  return 'common:errors.writeFailed';
}
