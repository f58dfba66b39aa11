import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Clock } from 'react-native-feather/icons/Clock';
import { Flag } from 'react-native-feather/icons/Flag';
import type { Task } from '../../database/schema/tasks';
import {
  describeTaskTiming,
  isTaskOpen,
  isTaskOverdue,
  PRIORITY_BADGES,
  STATUS_BADGES,
} from '../../domain/tasks';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { spacing } from '../../styles/metrics';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconText } from '../ui/IconText';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { UNASSIGNED_LABEL } from './AssigneeSheet';

interface TaskCardProps {
  task: Task;
  /** Follows the due time, for example "reading 9.5 °C". */
  detail?: string;
}

export function TaskCard({ task, detail }: TaskCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const { getName } = useMembers();
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Row>
        <Row grow wrap>
          <Badge icon={Flag} {...PRIORITY_BADGES[task.priority]} />
          <Badge {...STATUS_BADGES[task.status]} />
        </Row>
        {task.assigneeId && <Avatar name={getName(task.assigneeId)} size={28} />}
        {!task.assigneeId && isTaskOpen(task) && (
          <Typography variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {UNASSIGNED_LABEL}
          </Typography>
        )}
      </Row>
      <Typography variant="rowTitle">{task.title}</Typography>
      <IconText
        icon={Clock}
        text={joinDetails(describeTaskTiming(task, now, timeFormat), detail)}
        color={isTaskOverdue(task, now) ? 'danger' : 'textMuted'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
