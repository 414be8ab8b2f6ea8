/** How the caller follows and cancels an export, a validation or a restore. */
export interface TaskControl {
  signal: Pick<AbortSignal, 'aborted'>;
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super('The task was cancelled through its signal');
  }
}

/** Called before each step. Throws `TaskCancelledError` once the signal is aborted. */
export function reportProgress({ signal, onProgress }: TaskControl, progress: number): void {
  if (signal.aborted) throw new TaskCancelledError();
  onProgress(progress);
}
