import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

export type InspectionPack = Schemas['PackResponse'];

export const exportsApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['InspectionPacks'] })
  .injectEndpoints({
    endpoints: build => ({
      listPacks: build.query<InspectionPack[], string>({
        query: orgId => ({ url: '/inspection-packs', params: { orgId } }),
        providesTags: ['InspectionPacks'],
      }),
      createPack: build.mutation<InspectionPack, Schemas['PackRequest'] & { orgId: string }>({
        query: ({ orgId, ...data }) => ({
          method: 'POST',
          url: '/inspection-packs',
          params: { orgId },
          data,
        }),
        invalidatesTags: ['InspectionPacks'],
      }),
      retryPack: build.mutation<InspectionPack, { orgId: string; packId: string }>({
        query: ({ orgId, packId }) => ({
          method: 'POST',
          url: `/inspection-packs/${packId}/retry`,
          params: { orgId },
        }),
        invalidatesTags: ['InspectionPacks'],
      }),
    }),
  });
