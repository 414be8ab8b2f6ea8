import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const RelaunchContext = createContext<(() => void) | null>(null);

/** Returns a function that discards the store and runs the launch sequence again. */
export function useRelaunch(): () => void {
  return useRequiredContext(RelaunchContext, 'RelaunchContext');
}
