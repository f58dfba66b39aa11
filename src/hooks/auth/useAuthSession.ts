import { endAuthSession, type SignInRequest, startAuthSession } from '../../services/authSessions';
import { clearAccount } from '../../store/runtime';
import { signedIn } from '../../store/slices/account';
import { useRuntime } from '../app/useRuntime';

interface AuthSessionControls {
  signIn: (request: SignInRequest) => Promise<void>;
  signOut: () => Promise<void>;
}

export function useAuthSession(): AuthSessionControls {
  const { adapters, store } = useRuntime();
  return {
    async signIn(request) {
      const { serverUrl } = store.getState().account;
      store.dispatch(signedIn(await startAuthSession(adapters.tokenStore, serverUrl, request)));
    },
    async signOut() {
      await endAuthSession(adapters);
      clearAccount(store, null);
    },
  };
}
