import { useSyncStatus } from './useSyncStatus';

/** Returns why sync is not working, being offline included, or null when it works. */
export function useSyncErrorCode(): string | null {
  const { isOnline, lastErrorCode } = useSyncStatus();
  return isOnline ? lastErrorCode : 'network_unavailable';
}
