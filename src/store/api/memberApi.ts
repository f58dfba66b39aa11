import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

interface MemberAddress {
  orgId: string;
  userId: string;
}

const memberApi = serverApi.injectEndpoints({
  endpoints: build => ({
    updateMember: build.mutation<void, MemberAddress & { access: Schemas['MemberAccess'] }>({
      query: ({ orgId, userId, access }) => ({
        method: 'PUT',
        url: `/members/${userId}`,
        params: { orgId },
        data: access,
      }),
    }),
    removeMember: build.mutation<void, MemberAddress>({
      query: ({ orgId, userId }) => ({
        method: 'DELETE',
        url: `/members/${userId}`,
        params: { orgId },
      }),
    }),
  }),
});

export const { useUpdateMemberMutation, useRemoveMemberMutation } = memberApi;
