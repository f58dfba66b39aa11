import type { ReactElement } from 'react';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { SyncStatus } from '../../hooks/sync/useSyncStatus';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { Typography } from '../ui/Typography';
import { summarizeSyncStatus } from './syncSummary';

interface SyncStatusProps {
  status: SyncStatus;
}

function useLastSyncText({ lastSyncedAt }: SyncStatus): string {
  const { formatDayAndTime } = useTimeFormat();
  return lastSyncedAt ? `Last synced ${formatDayAndTime(lastSyncedAt)}` : 'Not synced yet';
}

export function SyncStatusCard({ status }: SyncStatusProps): ReactElement {
  const { icon, tone, title, message } = summarizeSyncStatus(status);
  const lastSyncText = useLastSyncText(status);
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        detail={lastSyncText}
      />
      <Typography color="textMuted">{message}</Typography>
    </Card>
  );
}

/** The same facts, filling the screen when the queue is empty. */
export function SyncStatusEmptyState({ status }: SyncStatusProps): ReactElement {
  const { icon, tone, title, message } = summarizeSyncStatus(status);
  const lastSyncText = useLastSyncText(status);
  return (
    <EmptyState icon={icon} tone={tone} title={title} message={message}>
      <Typography variant="detail" color="textMuted" align="center">
        {lastSyncText}
      </Typography>
    </EmptyState>
  );
}
