import { useEffect } from 'react';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useAppSelector } from '../../hooks/app/useStore';
import { revokeSignedOutSessions } from '../../services/authSessions';

/** Revokes signed-out auth sessions: at launch, at each sign-in or sign-out, and on reconnecting. */
export function SignOutController(): null {
  const adapters = useAdapters();
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const userId = useAppSelector(state => state.account.me?.id);

  useEffect(() => {
    if (!serverUrl) {
      return undefined;
    }
    return adapters.network.subscribe(serverUrl, isOnline => {
      if (isOnline) {
        revokeSignedOutSessions(adapters).catch(console.error);
      }
    });
  }, [adapters, serverUrl, userId]);

  return null;
}
