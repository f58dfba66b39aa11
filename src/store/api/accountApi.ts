import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export const accountApi = serverApi.injectEndpoints({
  endpoints: build => ({
    // The argument is the server's URL, which keeps each server's result apart in the cache.
    getAuthOptions: build.query<Schemas['AuthOptions'], string>({
      query: () => ({ url: '/auth/options' }),
      keepUnusedDataFor: 0,
    }),
    createOrg: build.mutation<Schemas['Me'], Schemas['OrgCreationRequest']>({
      query: data => ({ method: 'POST', url: '/orgs', data }),
    }),
    createInvite: build.mutation<
      Schemas['InviteResponse'],
      { orgId: string; invite: Schemas['InviteRequest'] }
    >({
      query: ({ orgId, invite }) => ({
        method: 'POST',
        url: '/invites',
        params: { orgId },
        data: invite,
      }),
    }),
    lookUpInvite: build.mutation<Schemas['InviteLookupResponse'], Schemas['InviteLookupRequest']>({
      query: data => ({ method: 'POST', url: '/invites/lookup', data }),
    }),
    acceptInvite: build.mutation<
      Schemas['InviteAcceptanceResponse'],
      Schemas['InviteAcceptanceRequest']
    >({
      query: data => ({ method: 'POST', url: '/invites/accept', data }),
    }),
  }),
});

export const {
  useGetAuthOptionsQuery,
  useCreateOrgMutation,
  useCreateInviteMutation,
  useLookUpInviteMutation,
  useAcceptInviteMutation,
} = accountApi;
