import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Plus } from 'react-native-feather/icons/Plus';
import { listWorkSessionIncidents } from '../../database/queries/incidents';
import { getIncidentTitle, SEVERITY_BADGES } from '../../domain/incidents';
import { useAction } from '../../hooks/app/useAction';
import { useAdapters } from '../../hooks/app/useAdapters';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import type { HandoverForm } from '../../hooks/clock/useHandoverForm';
import type { NewIncident } from '../../services/incidents';
import { formatCount, joinDetails } from '../../utils/text';
import { IncidentRow } from '../incidents/IncidentRow';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { DraftActions } from './DraftActions';

interface DraftIncidentsProps {
  form: HandoverForm;
}

/** What the user reported during the work session, and what they log with the clock-out. */
export function DraftIncidents({
  form: { clockIn, draft, changeDraft },
}: DraftIncidentsProps): ReactElement {
  const navigation = useNavigation();
  const { files } = useAdapters();
  const reportedIncidents = useLiveQuery(listWorkSessionIncidents, clockIn) ?? [];

  const removeIncident = useAction((incident: NewIncident) => {
    changeDraft(({ newIncidents }) => ({
      newIncidents: newIncidents.filter(({ id }) => id !== incident.id),
    }));
    return Promise.all(incident.photos.map(({ localPath }) => files.remove(localPath)));
  });

  function openForm(incidentId?: string): void {
    navigation.navigate('IncidentForm', {
      siteId: clockIn.siteId,
      clockInId: clockIn.id,
      incidentId,
    });
  }

  const logButton = (
    <Button
      label="Log an incident"
      variant="secondary"
      icon={Plus}
      compact
      onPress={() => openForm()}
    />
  );
  if (reportedIncidents.length + draft.newIncidents.length === 0) {
    return logButton;
  }
  return (
    <Section title="Incidents">
      <ListGroup>
        {reportedIncidents.map(incident => (
          <IncidentRow key={incident.id} incident={incident} />
        ))}
        {draft.newIncidents.map(incident => (
          <ListRow
            key={incident.id}
            icon={AlertTriangle}
            tone={SEVERITY_BADGES[incident.severity].tone}
            title={getIncidentTitle(incident)}
            subtitle={joinDetails(
              SEVERITY_BADGES[incident.severity].label,
              incident.photos.length > 0 && formatCount(incident.photos.length, 'photo'),
              'sent when you clock out',
            )}
            accessory={
              <DraftActions
                noun="incident"
                title={getIncidentTitle(incident)}
                onEdit={() => openForm(incident.id)}
                onRemove={() => removeIncident.run(incident)}
              />
            }
          />
        ))}
      </ListGroup>
      {logButton}
    </Section>
  );
}
