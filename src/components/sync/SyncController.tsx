import { type ReactElement, useContext, useEffect } from 'react';
import { useToast } from '../../hooks/app/useToast';
import { UserServicesContext, useUserServices } from '../../hooks/app/useUserServices';
import { useSyncEngineLifecycle } from '../../hooks/sync/useSyncEngineLifecycle';

function SignedInSyncController(): null {
  const { events } = useUserServices().syncEngine;
  const { showError } = useToast();
  useSyncEngineLifecycle();
  useEffect(
    () =>
      events.entrySuperseded.subscribe(({ label }) =>
        showError(`${label}: another change was kept instead of yours.`),
      ),
    [events, showError],
  );
  return null;
}

/** Syncs while a user is signed in. It draws nothing. */
export function SyncController(): ReactElement | null {
  return useContext(UserServicesContext) ? <SignedInSyncController /> : null;
}
