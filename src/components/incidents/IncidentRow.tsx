import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import type { Incident } from '../../database/schema/handovers';
import { getIncidentTitle, SEVERITY_BADGES } from '../../domain/incidents';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { formatCount, joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';

interface IncidentRowProps {
  incident: Pick<Incident, 'id' | 'severity' | 'description' | 'createdAt' | 'resolved'> & {
    photoCount?: number;
  };
}

/** An incident in one row of a `ListGroup`. */
export function IncidentRow({ incident }: IncidentRowProps): ReactElement {
  const navigation = useNavigation();
  const { formatDayAndTime } = useTimeFormat();
  const { resolved, photoCount = 0 } = incident;
  const severity = SEVERITY_BADGES[incident.severity];
  return (
    <ListRow
      icon={resolved ? Check : AlertTriangle}
      tone={resolved ? 'success' : severity.tone}
      title={getIncidentTitle(incident)}
      subtitle={joinDetails(
        resolved && 'Resolved',
        severity.label,
        formatDayAndTime(incident.createdAt),
        !resolved && photoCount > 0 && formatCount(photoCount, 'photo'),
      )}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    />
  );
}
