import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

interface InviteAddress {
  orgId: string;
  inviteId: string;
}

const inviteApi = serverApi.enhanceEndpoints({ addTagTypes: ['Invites'] }).injectEndpoints({
  endpoints: build => ({
    listInvites: build.query<Schemas['InviteSummary'][], string>({
      query: orgId => ({ url: '/invites', params: { orgId } }),
      providesTags: ['Invites'],
    }),
    createInvites: build.mutation<
      Schemas['InviteResponse'],
      { orgId: string; data: Schemas['InviteRequest'] }
    >({
      query: ({ orgId, data }) => ({ method: 'POST', url: '/invites', params: { orgId }, data }),
      invalidatesTags: ['Invites'],
    }),
    resendInvite: build.mutation<unknown, InviteAddress>({
      query: ({ orgId, inviteId }) => ({
        method: 'POST',
        url: `/invites/${inviteId}/resend`,
        params: { orgId },
      }),
      invalidatesTags: ['Invites'],
    }),
    revokeInvite: build.mutation<unknown, InviteAddress>({
      query: ({ orgId, inviteId }) => ({
        method: 'DELETE',
        url: `/invites/${inviteId}`,
        params: { orgId },
      }),
      invalidatesTags: ['Invites'],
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
  useListInvitesQuery,
  useCreateInvitesMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useLookUpInviteMutation,
  useAcceptInviteMutation,
} = inviteApi;
