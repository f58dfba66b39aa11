import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { Clock } from 'react-native-feather/icons/Clock';
import type { IncidentRecord } from '../../database/queries/incidents';
import { SEVERITY_BADGES } from '../../domain/incidents';
import { isManager } from '../../domain/permissions';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { OtherSiteBanner } from '../app/OtherSiteBanner';
import { AuthorLine } from '../handover/AuthorLine';
import { PhotoStrip } from '../media/PhotoStrip';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { ResolveButton } from './ResolveButton';

interface IncidentDetailProps {
  header: ReactElement;
  record: IncidentRecord;
  /** An incident that was read from the server is read-only. */
  isOnDevice: boolean;
}

export function IncidentDetail({
  header,
  record: { incident, photos },
  isOnDevice,
}: IncidentDetailProps): ReactElement {
  const { member } = useWorkspace();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const severity = SEVERITY_BADGES[incident.severity];
  const canResolve = isOnDevice && isManager(member) && !incident.resolved;

  return (
    <Screen header={header} footer={canResolve && <ResolveButton incident={incident} />}>
      <OtherSiteBanner />
      <Card>
        <Row wrap>
          <Badge label={`${severity.label} severity`} tone={severity.tone} icon={AlertTriangle} />
          {incident.resolved && <Badge label="Resolved" tone="success" icon={Check} />}
        </Row>
        <Typography variant="input" selectable>
          {incident.description}
        </Typography>
        <AuthorLine
          name={getName(incident.reporterId)}
          detail={`Reported ${formatDayAndTime(incident.createdAt)}`}
        />
      </Card>
      {photos.length > 0 && (
        <Section title="Photos">
          <PhotoStrip photos={photos} />
        </Section>
      )}
      <Section title="Resolution">
        {incident.resolvedAt ? (
          <Card>
            {incident.resolutionNote && (
              <Typography variant="input" selectable>
                {incident.resolutionNote}
              </Typography>
            )}
            <AuthorLine
              name={getName(incident.resolvedBy)}
              detail={`Resolved ${formatDayAndTime(incident.resolvedAt)}`}
            />
          </Card>
        ) : (
          <ListGroup>
            <ListRow
              icon={Clock}
              tone="warning"
              title="Not resolved yet"
              subtitle="It shows on every handover until a supervisor resolves it"
            />
          </ListGroup>
        )}
      </Section>
    </Screen>
  );
}
