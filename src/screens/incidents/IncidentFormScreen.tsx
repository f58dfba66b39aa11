import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { IncidentForm } from '../../components/incidents/IncidentForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { findEditedIncident, findIncidentDraft } from '../../services/incidentDrafts';
import type { ScreenProps } from '../../types/navigation';

export function IncidentFormScreen({ route }: ScreenProps<'IncidentForm'>): ReactElement {
  const { org, site } = useWorkspace();
  const target = route.params ?? { siteId: site.id };
  const storedDraft = useLiveQuery(findIncidentDraft, target);
  const editedIncident = useLiveQuery(findEditedIncident, target);
  const newTitle = target.clockInId ? 'Log an incident' : 'Report incident';
  const header = (
    <ScreenHeader title={editedIncident ? 'Edit incident' : newTitle} leading="close" />
  );
  const placeholder = <Screen header={header} />;
  if (storedDraft === undefined || editedIncident === undefined) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider
      record={{ orgId: org.id, siteId: target.siteId }}
      fallback={placeholder}
    >
      <IncidentForm
        header={header}
        target={target}
        storedDraft={storedDraft ?? editedIncident}
        editedIncident={editedIncident}
      />
    </RecordWorkspaceProvider>
  );
}
