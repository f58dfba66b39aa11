import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, REHYDRATE } from 'redux-persist';
import { serverApi, type StoreDependencies } from './api/serverApi';
import { accountSlice } from './slices/account';
import { inviteLinkSlice } from './slices/inviteLink';
import { notificationTapSlice } from './slices/notificationTap';
import { preferencesSlice } from './slices/preferences';
import { toastSlice } from './slices/toast';
import { unsavedFormsSlice } from './slices/unsavedForms';
import { workspaceSlice } from './slices/workspace';

const rootReducer = combineSlices(
  accountSlice,
  workspaceSlice,
  preferencesSlice,
  toastSlice,
  notificationTapSlice,
  unsavedFormsSlice,
  inviteLinkSlice,
  serverApi,
);

const PERSIST_CONFIG = {
  key: 'shiftproof',
  storage: AsyncStorage,
  whitelist: [accountSlice.name, workspaceSlice.name, preferencesSlice.name],
  // By default a slow read is abandoned after 5 s, and the empty state then overwrites storage.
  timeout: 0,
};

const persistedReducer = persistReducer(PERSIST_CONFIG, rootReducer);

export type StoreState = ReturnType<typeof persistedReducer>;
export type StoreDispatch = ThunkDispatch<StoreState, StoreDependencies, UnknownAction>;
export type Store = EnhancedStore<StoreState> & { dispatch: StoreDispatch };

export function createStore(dependencies: StoreDependencies): Store {
  return configureStore({
    reducer: persistedReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }).concat(serverApi.middleware),
  });
}
