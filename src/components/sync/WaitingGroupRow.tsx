import type { ReactElement } from 'react';
import { useQueueItemContext } from '../../hooks/sync/useQueueItemContext';
import type { QueueGroup } from '../../services/sync/queue';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui/ListRow';
import { COLLECTION_ICONS, formatGroupSize } from './queueWording';

interface WaitingGroupRowProps {
  group: QueueGroup;
}

export function WaitingGroupRow({ group }: WaitingGroupRowProps): ReactElement {
  return (
    <ListRow
      icon={COLLECTION_ICONS[group.collection]}
      title={group.label}
      subtitle={joinDetails(formatGroupSize(group), useQueueItemContext(group))}
    />
  );
}
