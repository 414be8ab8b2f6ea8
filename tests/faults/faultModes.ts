import type { FakeServices } from '../../dev/createFakeServices';
import type { DeviceCall } from '../../dev/FaultInjector';

/** Arms a fault at the call with index `faultIndex`. The returned function tells whether that call was reached. */
export type InjectFault = (services: FakeServices, faultIndex: number) => () => boolean;

const ALLOCATING_OPERATIONS: readonly DeviceCall['operation'][] = ['setItem', 'encodePhoto', 'copyPhoto'];

function throwFault(): never {
  throw new Error('Injected failure');
}

function createFault(
  onFault: () => Promise<void>,
  { isPersistent = false, isCounted = (_call: DeviceCall): boolean => true } = {},
): InjectFault {
  return ({ faults, disk }, faultIndex) => {
    let callCount = 0;
    faults.onCall = (call) => {
      if (!isCounted(call)) return;
      const callIndex = callCount++;
      // An interrupted copy leaves a truncated file.
      if (callIndex === faultIndex && call.operation === 'copyPhoto') {
        disk.photoFiles.set(call.target, 'truncated');
      }
      if (callIndex === faultIndex || (isPersistent && callIndex > faultIndex)) return onFault();
    };
    return () => callCount > faultIndex;
  };
}

export const failCall = createFault(throwFault);

export const failCallsOnward = createFault(throwFault, { isPersistent: true });

/** As on a full disk, reads and removals keep working. */
export const failWritesOnward = createFault(throwFault, {
  isPersistent: true,
  isCounted: ({ operation }) => ALLOCATING_OPERATIONS.includes(operation),
});

/** The call and every later one never take effect and never return. */
export const killAtCall = createFault(() => new Promise(() => undefined), { isPersistent: true });

/** Reads leave the disk as it is, so this reaches the same disk states as `killAtCall` in fewer runs. */
export const killAtWrite = createFault(() => new Promise(() => undefined), {
  isPersistent: true,
  isCounted: ({ operation }) => operation !== 'getItem' && operation !== 'getAllKeys',
});

/** The write takes effect and then rejects, as AsyncStorage can on iOS. */
export const failAfterWrite: InjectFault = ({ storage, photoStorage }, faultIndex) => {
  let writeCount = 0;
  function wrapWrite<Args extends unknown[]>(write: (...args: Args) => Promise<void>) {
    return async (...args: Args) => {
      await write(...args);
      if (writeCount++ === faultIndex) throwFault();
    };
  }
  storage.setItem = wrapWrite(storage.setItem.bind(storage));
  storage.removeItem = wrapWrite(storage.removeItem.bind(storage));
  photoStorage.copyPhoto = wrapWrite(photoStorage.copyPhoto.bind(photoStorage));
  photoStorage.deletePhoto = wrapWrite(photoStorage.deletePhoto.bind(photoStorage));
  photoStorage.deleteAllPhotos = wrapWrite(photoStorage.deleteAllPhotos.bind(photoStorage));
  return () => writeCount > faultIndex;
};

/** Calls `runWithFault` with 0, 1, 2 and so on, until it returns false. Returns how many runs reached their fault. */
export async function forEachFaultIndex(runWithFault: (faultIndex: number) => Promise<boolean>) {
  for (let faultIndex = 0; ; faultIndex += 1) {
    const hasFaulted = await runWithFault(faultIndex).catch((error: Error) => {
      error.message = `faultIndex ${faultIndex}: ${error.message}`;
      throw error;
    });
    if (!hasFaulted) return faultIndex;
  }
}
