import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Clock } from 'react-native-feather/icons/Clock';
import type { HandoverOverview } from '../../database/queries/handovers';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { capitalize, formatCount } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { AuthorLine } from './AuthorLine';

interface HandoverCardProps {
  handover: HandoverOverview;
  isWaiting: boolean;
}

const MAX_NAME_COUNT = 2;

function describeAcknowledgements(names: string[]): string {
  if (names.length === 0) {
    return 'Not acknowledged yet';
  }
  return names.length <= MAX_NAME_COUNT
    ? `Acknowledged by ${names.join(' and ')}`
    : `Acknowledged by ${names[0]} and ${names.length - 1} others`;
}

export function HandoverCard({ handover, isWaiting }: HandoverCardProps): ReactElement {
  const navigation = useNavigation();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const taskCount = handover.carriedTaskIds.length;
  const incidentCount = handover.incidentIds.length;
  const isAcknowledged = handover.acknowledgedBy.length > 0;
  return (
    <Card onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}>
      <AuthorLine
        name={getName(handover.fromUserId)}
        detail={capitalize(formatDayAndTime(handover.createdAt))}
        trailing={isWaiting && <Badge label="New" tone="warning" />}
      />
      <Typography numberOfLines={3}>{handover.note}</Typography>
      {taskCount + incidentCount > 0 && (
        <Row wrap>
          {taskCount > 0 && (
            <Badge label={formatCount(taskCount, 'task')} tone="primary" icon={CheckCircle} />
          )}
          {incidentCount > 0 && (
            <Badge
              label={formatCount(incidentCount, 'incident')}
              tone="warning"
              icon={AlertTriangle}
            />
          )}
        </Row>
      )}
      <IconText
        icon={isAcknowledged ? Check : Clock}
        iconColor={isAcknowledged ? 'success' : 'textMuted'}
        text={describeAcknowledgements(handover.acknowledgedBy.map(getName))}
      />
    </Card>
  );
}
