import type { OnlineQuery } from '../../store/api/onlineQuery';
import { overviewApi, type OverviewRecordsRequest } from '../../store/api/overviewApi';
import type { Schemas } from '../../types/api';
import { useWorkspace } from '../sites/useWorkspace';
import { useLiveRefetch } from './useLiveRefetch';

export function useOverview(): OnlineQuery<Schemas['OverviewResponse']> {
  const query = overviewApi.useGetOverviewQuery(useWorkspace().org.id);
  useLiveRefetch(query.refetch);
  return query;
}

export function useOverviewRecords(
  filter: Omit<OverviewRecordsRequest, 'orgId'>,
): OnlineQuery<Schemas['OverviewRecordsResponse']> {
  const orgId = useWorkspace().org.id;
  const query = overviewApi.useListOverviewRecordsQuery({ orgId, ...filter });
  useLiveRefetch(query.refetch);
  return query;
}
