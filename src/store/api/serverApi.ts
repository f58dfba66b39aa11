import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { sendRequest } from '../../services/api/transport';
import type { UserServicesRegistry } from '../../services/userServices';
import { CodedError, type ErrorCode } from '../../utils/errors';
import type { AccountState } from '../slices/account';

export interface StoreDependencies {
  userServicesRegistry: UserServicesRegistry;
}

/** The serialisable copy of an `CodedError`. `describeError` accepts it. */
export interface QueryError {
  code: ErrorCode;
  message: string;
}

/** Sends the request as the signed-in user, or anonymously while nobody is signed in. */
const sendQuery: BaseQueryFn<AxiosRequestConfig, unknown, QueryError> = async (config, api) => {
  const { serverUrl, me } = (api.getState() as { account: AccountState }).account;
  const { userServicesRegistry } = api.extra as StoreDependencies;
  try {
    if (!me) {
      return { data: await sendRequest({ ...config, baseURL: serverUrl }) };
    }
    const { apiClient } = await userServicesRegistry.open(serverUrl, me.id);
    return { data: await apiClient.request(config) };
  } catch (error) {
    if (error instanceof CodedError) {
      return { error: { code: error.code, message: error.message } };
    }
    throw error;
  }
};

/** Online-only reads and actions. Each area adds its endpoints with `injectEndpoints`. */
export const serverApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  // An offline screen shows its last result, so results stay for the length of a shift.
  keepUnusedDataFor: 8 * 60 * 60,
  endpoints: () => ({}),
});
