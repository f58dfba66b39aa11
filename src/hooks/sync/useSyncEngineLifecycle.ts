import { useEffect } from 'react';
import { meReceived } from '../../store/slices/account';
import { useResume } from '../app/useResume';
import { useRuntime } from '../app/useRuntime';
import { useAppSelector } from '../app/useStore';
import { useUserServices } from '../app/useUserServices';

/** Runs the signed-in user's sync engine for as long as the caller is mounted. */
export function useSyncEngineLifecycle(): void {
  const { store } = useRuntime();
  const { syncEngine } = useUserServices();
  const activeSiteId = useAppSelector(state => state.workspace.siteId);
  const membershipsKey = useAppSelector(state => JSON.stringify(state.account.me?.memberships));

  useEffect(
    () =>
      syncEngine.start({
        getActiveSite() {
          const { orgId, siteId } = store.getState().workspace;
          return orgId && siteId ? { orgId, siteId } : null;
        },
        onMeReceived: me => store.dispatch(meReceived(me)),
        openSocket: url => new WebSocket(url),
      }),
    [syncEngine, store],
  );

  useEffect(() => {
    void syncEngine.syncNow();
  }, [syncEngine, activeSiteId, membershipsKey]);

  useResume(() => void syncEngine.syncNow());
}
