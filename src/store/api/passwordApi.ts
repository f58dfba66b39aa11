import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

const passwordApi = serverApi.injectEndpoints({
  endpoints: build => ({
    requestResetCode: build.mutation<unknown, Schemas['ResetCodeRequest']>({
      query: data => ({ method: 'POST', url: '/auth/password/forgot', data }),
    }),
    changePassword: build.mutation<Schemas['Me'], Schemas['PasswordChangeRequest']>({
      query: data => ({ method: 'POST', url: '/auth/password/change', data }),
    }),
  }),
});

export const { useRequestResetCodeMutation, useChangePasswordMutation } = passwordApi;
