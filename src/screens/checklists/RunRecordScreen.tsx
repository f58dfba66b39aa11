import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { RecordList } from '../../components/checklists/RecordList';
import { ShareRunButton } from '../../components/exports/ShareRunButton';
import { MissingRecord } from '../../components/sync/MissingRecord';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useRunRecord } from '../../hooks/checklists/useRunRecord';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';

export function RunRecordScreen({ navigation, route }: ScreenProps<'RunRecord'>): ReactElement {
  const { runId } = route.params;
  const { site } = useWorkspace();
  const { record, isOnDevice, error, retry } = useRunRecord(runId);
  const header = (
    <ScreenHeader
      title="Checklist record"
      trailing={record && <ShareRunButton detail={record} />}
    />
  );
  const placeholder = (
    <Screen header={header}>
      {error ? (
        <MissingRecord noun="record" query={{ error, refetch: retry }} />
      ) : (
        <Skeleton rowCount={5} />
      )}
    </Screen>
  );
  if (!record) {
    return placeholder;
  }

  const { run } = record;
  const canContinue = isOnDevice && run.status === 'in_progress' && run.siteId === site.id;
  const footer = canContinue && (
    <Button
      label="Continue checklist"
      arrow
      onPress={() => navigation.replace('ChecklistRun', { runId })}
    />
  );
  return (
    <RecordWorkspaceProvider record={run} fallback={placeholder}>
      <Screen header={header} footer={footer} scrollable={false}>
        <RecordList record={record} />
      </Screen>
    </RecordWorkspaceProvider>
  );
}
