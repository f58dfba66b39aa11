import { accountApi, useGetAuthOptionsQuery } from '../../store/api/accountApi';
import type { Schemas } from '../../types/api';
import { useAppSelector } from '../app/useStore';

const RETRY_INTERVAL_MS = 5000;

/** Keeps asking after a failure, so that single sign-on appears once the phone is back online. */
export function useAuthOptions(): Schemas['AuthOptions'] | undefined {
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const { currentData } = accountApi.endpoints.getAuthOptions.useQueryState(serverUrl);
  useGetAuthOptionsQuery(serverUrl, { pollingInterval: currentData ? 0 : RETRY_INTERVAL_MS });
  return currentData;
}
