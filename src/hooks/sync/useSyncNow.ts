import { useUserServices } from '../app/useUserServices';

/** Returns a stable function whose promise resolves when a full cycle has ended, well or not. */
export function useSyncNow(): () => Promise<void> {
  return useUserServices().syncEngine.syncNow;
}
