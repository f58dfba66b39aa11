import { useEffect } from 'react';
import { retainSync } from '../../store/userSync';
import { useResume } from '../app/useResume';
import { useRuntime } from '../app/useRuntime';
import { useAppSelector } from '../app/useStore';
import { useUserServices } from '../app/useUserServices';

/** Runs the signed-in user's sync engine for as long as the caller is mounted. */
export function useSyncEngineLifecycle(): void {
  const runtime = useRuntime();
  const services = useUserServices();
  const { syncEngine } = services;
  const activeSiteId = useAppSelector(state => state.workspace.siteId);
  const membershipsKey = useAppSelector(state => JSON.stringify(state.account.me?.memberships));

  useEffect(() => retainSync(runtime, services), [runtime, services]);

  useEffect(() => {
    void syncEngine.syncNow();
  }, [syncEngine, activeSiteId, membershipsKey]);

  useResume(() => void syncEngine.syncNow());
}
