import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { IncidentDetail } from '../../components/incidents/IncidentDetail';
import { MissingRecord } from '../../components/sync/MissingRecord';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findIncidentRecord } from '../../database/queries/incidents';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import type { ScreenProps } from '../../types/navigation';

export function IncidentDetailScreen({ route }: ScreenProps<'IncidentDetail'>): ReactElement {
  const record = useLiveQuery(findIncidentRecord, route.params.incidentId);
  const header = <ScreenHeader title="Incident" />;
  const placeholder = (
    <Screen header={header}>{record === null && <MissingRecord noun="incident" />}</Screen>
  );
  if (!record) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={record.incident} fallback={placeholder}>
      <IncidentDetail header={header} record={record} />
    </RecordWorkspaceProvider>
  );
}
