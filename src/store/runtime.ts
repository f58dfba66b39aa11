import { type Persistor, persistStore } from 'redux-persist';
import type { Adapters } from '../adapters/types';
import { eraseUserData } from '../services/accountErasure';
import { createUserServicesRegistry, type UserServicesRegistry } from '../services/userServices';
import { serverApi } from './api/serverApi';
import { createStore, type Store } from './createStore';
import { signedOut } from './slices/account';

/** The long-lived objects of the process. They exist with or without a mounted screen. */
export interface Runtime {
  adapters: Adapters;
  store: Store;
  persistor: Persistor;
  userServicesRegistry: UserServicesRegistry;
}

const runtimes = new WeakMap<Adapters, Runtime>();

export function clearAccount(store: Store, cause: string | null): void {
  store.dispatch(signedOut({ cause }));
  store.dispatch(serverApi.util.resetApiState());
}

/** Signs out last, so that an erasure that was interrupted runs again at the next request. */
async function eraseAccount(runtime: Runtime, userId: string): Promise<void> {
  const { adapters, store, userServicesRegistry } = runtime;
  const { serverUrl } = store.getState().account;
  await eraseUserData(adapters, await userServicesRegistry.open(serverUrl, userId));
  clearAccount(store, 'account_deleted');
  await adapters.tokenStore.clear();
}

function createRuntime(adapters: Adapters): Runtime {
  const userServicesRegistry = createUserServicesRegistry(adapters, (userId, errorCode) => {
    if (store.getState().account.me?.id !== userId) {
      return;
    }
    if (errorCode === 'account_deleted') {
      eraseAccount(runtime, userId).catch(console.error);
    } else {
      clearAccount(store, errorCode);
    }
  });
  const store = createStore({ userServicesRegistry });
  const runtime = { adapters, store, persistor: persistStore(store), userServicesRegistry };
  return runtime;
}

/** Android can recreate the root view in a live process, so the runtime outlives the component. */
export function getRuntime(adapters: Adapters): Runtime {
  const runtime = runtimes.get(adapters) ?? createRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}

export function waitForRehydration({ persistor }: Runtime): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = persistor.subscribe(resolveIfLoaded);
    function resolveIfLoaded(): void {
      if (persistor.getState().bootstrapped) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfLoaded();
  });
}
