import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export const profileApi = serverApi.injectEndpoints({
  endpoints: build => ({
    updateProfile: build.mutation<Schemas['Me'], Schemas['ProfileChanges']>({
      query: data => ({ method: 'PATCH', url: '/me', data }),
    }),
    getDeletionStatus: build.query<Schemas['DeletionStatus'], void>({
      query: () => ({ url: '/me/deletion' }),
      // A cached result would disable the request after the user has appointed another admin.
      keepUnusedDataFor: 0,
    }),
    setDeletionRequested: build.mutation<Schemas['Me'], boolean>({
      query: isRequested => ({ method: isRequested ? 'POST' : 'DELETE', url: '/me/deletion' }),
    }),
  }),
});

export const {
  useUpdateProfileMutation,
  useGetDeletionStatusQuery,
  useSetDeletionRequestedMutation,
} = profileApi;
