import { type ReactElement, useState } from 'react';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { SyncQueueList } from '../../components/sync/SyncQueueList';
import { SyncStatusCard, SyncStatusEmptyState } from '../../components/sync/SyncStatusCard';
import { describeDiscard } from '../../components/sync/queueWording';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSyncQueue } from '../../hooks/sync/useSyncQueue';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import type { QueueGroup } from '../../services/sync/queue';

export function SyncQueueScreen(): ReactElement {
  const status = useSyncStatus();
  const { queue, sync, retry, discard, dismiss } = useSyncQueue();
  // The group outlasts `isConfirming`, so that the sheet keeps its text while it closes.
  const [groupToDiscard, setGroupToDiscard] = useState<QueueGroup | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <ScreenHeader title="Sync queue" />;

  if (!queue || status.isLoading) {
    return <Screen header={header} />;
  }
  const isEmpty = queue.groups.length === 0 && queue.notices.length === 0;
  const isStillFailed = queue.groups.some(group => group.key === groupToDiscard?.key);

  function requestDiscard(group: QueueGroup): void {
    setGroupToDiscard(group);
    setIsConfirming(true);
  }

  async function confirmDiscard(): Promise<void> {
    if (groupToDiscard) {
      await discard.run(groupToDiscard);
    }
    setIsConfirming(false);
  }

  return (
    <>
      <Screen
        header={header}
        scrollable={isEmpty}
        footer={
          <Button
            label="Sync now"
            icon={RefreshCw}
            loading={sync.isRunning}
            onPress={() => void sync.run()}
          />
        }
      >
        {isEmpty ? (
          <SyncStatusEmptyState status={status} />
        ) : (
          <SyncQueueList
            queue={queue}
            header={<SyncStatusCard status={status} />}
            onRetry={group => void retry.run(group)}
            onDiscard={requestDiscard}
            onDismiss={notice => void dismiss.run(notice.entryId)}
          />
        )}
      </Screen>
      <ConfirmSheet
        visible={isConfirming && isStillFailed}
        title="Discard this work?"
        message={groupToDiscard ? describeDiscard(groupToDiscard) : ''}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        loading={discard.isRunning}
        onConfirm={() => void confirmDiscard()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
