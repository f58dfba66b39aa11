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
  incident: Schemas['IncidentDocument'];
}

export function OpenIncidentRow({ incident }: OpenIncidentRowProps): ReactElement {
  const navigation = useNavigation();
  const reporterName = useMembers().getName(incident.reporterId);
  const { siteName, timeFormat } = useRecordSite(incident.siteId);
  const { label, tone } = SEVERITY_BADGES[incident.severity];
  return (
    <RecordRow
      leading={<IconTile icon={AlertTriangle} tone={tone} />}
      title={incident.description}
      subtitle={joinDetails(
        reporterName,
        timeFormat.formatDayAndTime(incident.createdAt),
        siteName,
      )}
      badges={[<Badge key="severity" label={`${label} severity`} tone={tone} />]}
      onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
    />
  );
}
