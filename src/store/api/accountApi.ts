import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export const accountApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // The argument is the server's URL, which keeps each server's result apart in the cache.
    getAuthOptions: build.query<Schemas['AuthOptions'], string>({
      query: () => ({ url: '/auth/options' }),
    }),
    createOrg: build.mutation<Schemas['Me'], Schemas['OrgCreationRequest']>({
      query: data => ({ method: 'POST', url: '/orgs', data }),
    }),
  }),
});

export const { useGetAuthOptionsQuery, useCreateOrgMutation } = accountApi;
