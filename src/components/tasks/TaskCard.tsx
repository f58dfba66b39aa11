import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Clock } from 'react-native-feather/icons/Clock';
import { Flag } from 'react-native-feather/icons/Flag';
import type { Task } from '../../database/schema/tasks';
import {
  describeTaskTiming,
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
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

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
  const timingColor = isTaskOverdue(task, now) ? 'danger' : 'textMuted';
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
      </Row>
      <Typography variant="rowTitle">{task.title}</Typography>
      <Row>
        <Icon source={Clock} size={14} color={timingColor} />
        <Typography variant="detail" color={timingColor} style={styles.timing}>
          {joinDetails(describeTaskTiming(task, now, timeFormat), detail)}
        </Typography>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  timing: { flex: 1 },
});
