import type { ReactElement } from 'react';
import { Flag } from 'react-native-feather/icons/Flag';
import type { Task } from '../../database/schema/tasks';
import { PRIORITY_BADGES, SOURCE_LABELS, STATUS_BADGES } from '../../domain/tasks';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface TaskHeadingProps {
  task: Task;
}

export function TaskHeading({ task }: TaskHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap>
        <Badge icon={Flag} {...PRIORITY_BADGES[task.priority]} />
        <Badge {...STATUS_BADGES[task.status]} />
        {task.source !== 'manual' && <Badge label={SOURCE_LABELS[task.source]} />}
      </Row>
      <Typography role="heading" variant="title">
        {task.title}
      </Typography>
      {task.description !== '' && (
        <Typography selectable color="textMuted">
          {task.description}
        </Typography>
      )}
    </Column>
  );
}
