import { useKeepAwake } from 'expo-keep-awake';

/** Prevents auto-lock while the component is mounted. Releasing rejects once Android's activity is gone. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
