import { useIsFocused } from '@react-navigation/native';
import { exportsApi, type InspectionPack } from '../../store/api/exportsApi';
import { useWorkspace } from '../sites/useWorkspace';

interface PacksQuery {
  currentData?: InspectionPack[];
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

const PROGRESS_INTERVAL_MS = 1500;
// Drops expired packs, shows colleagues' new ones, and recovers after a lost connection.
const IDLE_INTERVAL_MS = 30_000;

function isUnfinished(pack: InspectionPack): boolean {
  return pack.status === 'queued' || pack.status === 'running';
}

/** Returns the recent packs of the user's sites, and polls while the screen is in front. */
export function usePacks(): PacksQuery {
  const { org } = useWorkspace();
  const isFocused = useIsFocused();
  const { currentData } = exportsApi.endpoints.listPacks.useQueryState(org.id);
  const intervalMs = currentData?.some(isUnfinished) ? PROGRESS_INTERVAL_MS : IDLE_INTERVAL_MS;
  return exportsApi.useListPacksQuery(org.id, { pollingInterval: isFocused ? intervalMs : 0 });
}
