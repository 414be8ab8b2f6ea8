import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../../shared/hooks/storeHooks';
import { showMessage } from '../../../shared/messages/messageSlice';
import type { TaskControl } from '../application/taskControl';

/** Runs one cancellable task at a time and keeps the screen open meanwhile. `progress` is null while idle. */
export function useTask() {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const controllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  usePreventRemove(progress !== null, () => dispatch(showMessage({ kind: 'info', text: t('keepOpen') })));

  async function runTask<Result>(task: (control: TaskControl) => Promise<Result>): Promise<Result> {
    controllerRef.current = new AbortController();
    setProgress(0);
    try {
      return await task({
        signal: controllerRef.current.signal,
        // Whole percents limit the renders to 100, whatever the number of photos.
        onProgress: (value) => setProgress(Math.floor(value * 100) / 100),
      });
    } finally {
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
