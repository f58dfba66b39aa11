import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { IncidentDetail } from '../../components/incidents/IncidentDetail';
import { MissingRecord } from '../../components/sync/MissingRecord';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findIncidentRecord } from '../../database/queries/incidents';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { handoverHistoryApi } from '../../store/api/handoverHistoryApi';
import type { ScreenProps } from '../../types/navigation';

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactElement {
  const { incidentId } = route.params;
  const localRecord = useLiveQuery(findIncidentRecord, incidentId);
  const isMissing = localRecord === null;
  const query = handoverHistoryApi.useGetIncidentRecordQuery(incidentId, { skip: !isMissing });
  const record = localRecord ?? query.currentData;
  const header = <ScreenHeader title="Incident" />;
  const placeholder = (
    <Screen header={header}>{isMissing && <MissingRecord noun="incident" query={query} />}</Screen>
  );
  if (!record) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={record.incident} fallback={placeholder}>
      <IncidentDetail header={header} record={record} isOnDevice={!isMissing} />
    </RecordWorkspaceProvider>
  );
}
