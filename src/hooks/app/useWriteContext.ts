import { useMemo } from 'react';
import type { WriteContext } from '../../services/writeContext';
import { useAdapters } from './useAdapters';
import { useUserServices } from './useUserServices';

export function useWriteContext(orgId: string): WriteContext {
  const { database, userId } = useUserServices();
  const { timeProvider } = useAdapters();
  return useMemo(
    () => ({ database, timeProvider, userId, orgId }),
    [database, timeProvider, userId, orgId],
  );
}
