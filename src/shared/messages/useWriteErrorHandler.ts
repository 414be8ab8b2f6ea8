import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../hooks/storeHooks';
import { getWriteErrorKey } from '../storage/storageErrors';
import { showMessage } from './messageSlice';

/** Returns a handler that tells the user why a write failed. */
export function useWriteErrorHandler(): (error: unknown) => void {
  const { t } = useTranslation(['common']);
  const dispatch = useAppDispatch();
  return (error) => dispatch(showMessage({ kind: 'error', text: t(getWriteErrorKey(error)) }));
}
