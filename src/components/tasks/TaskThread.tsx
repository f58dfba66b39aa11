import { type ReactElement, useState } from 'react';
import type { TaskRecord } from '../../database/queries/taskRecord';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Column } from '../ui/Layout';
import { TextButton } from '../ui/TextButton';
import { ThreadItemView } from './ThreadItemView';
import { createThread } from './threadItems';

interface TaskThreadProps {
  record: TaskRecord;
}

const PAGE_SIZE = 20;

export function TaskThread({ record }: TaskThreadProps): ReactElement {
  const { member } = useWorkspace();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const items = createThread(record, member.userId, { getName, formatDayAndTime });
  const [firstIndex, setFirstIndex] = useState(Math.max(0, items.length - PAGE_SIZE));
  return (
    <Column>
      {firstIndex > 0 && (
        <TextButton
          label="Show earlier"
          onPress={() => setFirstIndex(Math.max(0, firstIndex - PAGE_SIZE))}
        />
      )}
      {items.slice(firstIndex).map(item => (
        <ThreadItemView key={item.id} item={item} />
      ))}
    </Column>
  );
}
