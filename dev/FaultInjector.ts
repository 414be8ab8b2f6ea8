export interface DeviceCall {
  operation:
    | 'getItem'
    | 'setItem'
    | 'removeItem'
    | 'getAllKeys'
    | 'encodePhoto'
    | 'copyPhoto'
    | 'deletePhoto'
    | 'deleteAllPhotos'
    | 'clearCache'
    | 'readBackup'
    | 'writeBackup'
    | 'deleteBackup'
    | 'shareCsv';
  /** The storage key, path or URI. */
  target: string;
}

/** Sees each call of the fake storages before it takes effect. */
export class FaultInjector {
  /** Throw to fail the call, or return a promise to delay it. One that never settles acts as a killed process. */
  onCall: (call: DeviceCall) => void | Promise<void> = () => undefined;

  /** Fails every matching call with `error`, until `clearFaults`. */
  failCalls(isMatch: (call: DeviceCall) => boolean, error: Error = new Error('Injected failure')): void {
    this.onCall = (call) => {
      if (isMatch(call)) throw error;
    };
  }

  clearFaults(): void {
    this.onCall = () => undefined;
  }
}
