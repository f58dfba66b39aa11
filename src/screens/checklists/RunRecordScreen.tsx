import type { ReactElement } from 'react';
import { Lock, Search } from 'react-native-feather';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { RecordList } from '../../components/checklists/RecordList';
import { ShareRunButton } from '../../components/exports/ShareRunButton';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { useRunRecord } from '../../hooks/checklists/useRunRecord';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';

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
  const errorCode = getErrorCode(error);

  if (errorCode === 'forbidden' || errorCode === 'not_found') {
    const isForbidden = errorCode === 'forbidden';
    return (
      <Screen header={header}>
        <EmptyState
          icon={isForbidden ? Lock : Search}
          tone="neutral"
          title={isForbidden ? 'You cannot open this record' : 'This record was not found'}
          message={describeError(error)}
        >
          <Button label="Go back" variant="secondary" compact onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }

  const placeholder = (
    <Screen header={header}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton rowCount={5} />}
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
