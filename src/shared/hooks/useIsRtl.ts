import { useServices } from './useServices';

export function useIsRtl(): boolean {
  return useServices().system.isRtl();
}
