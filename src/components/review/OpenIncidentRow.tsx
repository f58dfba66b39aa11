import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { SEVERITY_BADGES } from '../../domain/incidents';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { RecordRow } from '../ui/RecordRow';

interface OpenIncidentRowProps {
  /** The overview's records name no reporter. */
  incident: Omit<Schemas['OpenIncidentRecord'], 'type' | 'figure'> & { reporterId?: string };
}

export function OpenIncidentRow({ incident }: OpenIncidentRowProps): ReactElement {
  const navigation = useNavigation();
  const { getName } = useMembers();
  const { siteName, timeFormat } = useRecordSite(incident.siteId);
  const { label, tone } = SEVERITY_BADGES[incident.severity];
  return (
    <RecordRow
      leading={<IconTile icon={AlertTriangle} tone={tone} />}
      title={incident.description}
      subtitle={joinDetails(
        incident.reporterId && getName(incident.reporterId),
        timeFormat.formatDayAndTime(incident.createdAt),
        siteName,
      )}
      badges={[<Badge key="severity" label={`${label} severity`} tone={tone} />]}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    />
  );
}
