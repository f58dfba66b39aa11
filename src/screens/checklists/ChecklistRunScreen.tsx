import { type ReactElement, useEffect } from 'react';
import { MissingRun } from '../../components/runs/MissingRun';
import { RunEndedNotice } from '../../components/runs/RunEndedNotice';
import { RunInProgress } from '../../components/runs/RunInProgress';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findRunForm, getAnswerDrafts } from '../../database/queries/runForm';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useUserServices } from '../../hooks/app/useUserServices';
import { useRunCheckpoint } from '../../hooks/runs/useRunCheckpoint';
import type { ScreenProps } from '../../types/navigation';

export function ChecklistRunScreen({
  navigation,
  route,
}: ScreenProps<'ChecklistRun'>): ReactElement {
  const { runId } = route.params;
  const { userId } = useUserServices();
  const form = useLiveQuery(findRunForm, runId, userId);
  const drafts = useLiveQuery(getAnswerDrafts, runId);
  const isEndedByUser = form?.run.status !== 'in_progress' && form?.run.endedBy === userId;
  useRunCheckpoint(runId);

  useEffect(() => {
    if (isEndedByUser) {
      navigation.replace('RunSummary', { runId });
    }
  }, [isEndedByUser, navigation, runId]);

  if (form === null) {
    return <MissingRun />;
  }
  if (form === undefined || drafts === undefined || isEndedByUser) {
    return <Screen header={<ScreenHeader title={form?.checklistName ?? ''} />} />;
  }
  if (form.run.status !== 'in_progress') {
    return (
      <RunEndedNotice
        form={form}
        onViewSummary={() => navigation.replace('RunSummary', { runId })}
      />
    );
  }
  return <RunInProgress form={form} drafts={drafts} />;
}
