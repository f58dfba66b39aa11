import { type Persistor, persistStore } from 'redux-persist';
import type { Adapters } from '../adapters/types';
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

function createRuntime(adapters: Adapters): Runtime {
  const userServicesRegistry = createUserServicesRegistry(adapters, (userId, errorCode) => {
    if (store.getState().account.me?.id === userId) {
      clearAccount(store, errorCode);
    }
  });
  const store = createStore({ userServicesRegistry });
  return { adapters, store, persistor: persistStore(store), userServicesRegistry };
}

/** Android can recreate the root view in a live process, so the runtime outlives the component. */
export function getRuntime(adapters: Adapters): Runtime {
  const runtime = runtimes.get(adapters) ?? createRuntime(adapters);
  runtimes.set(adapters, runtime);
  return runtime;
}
