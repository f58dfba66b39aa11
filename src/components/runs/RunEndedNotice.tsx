import type { ReactElement } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { PauseCircle } from 'react-native-feather/icons/PauseCircle';
import type { RunForm } from '../../database/projections/runForm';
import { useAction } from '../../hooks/app/useAction';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useMembers } from '../../hooks/sites/useMembers';
import { canResumeRun, resumeRun } from '../../services/runs';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface RunEndedNoticeProps {
  form: RunForm;
  onViewSummary: () => void;
}

/** Replaces the form when a colleague completes or abandons the shared run. */
export function RunEndedNotice({ form, onViewSummary }: RunEndedNoticeProps): ReactElement {
  const { run, checklistName } = form;
  const context = useWriteContext(run.orgId);
  const name = useMembers().getName(run.endedBy);
  const resume = useAction(() => resumeRun(context, run.id));
  const isCompleted = run.status === 'completed';
  const canResume = canResumeRun(run);

  return (
    <Screen
      header={<ScreenHeader title={checklistName} />}
      footer={
        <>
          {canResume && <Button label="Resume" loading={resume.isRunning} onPress={resume.run} />}
          <Button
            label="View summary"
            variant={canResume ? 'secondary' : 'primary'}
            onPress={onViewSummary}
          />
        </>
      }
    >
      <EmptyState
        icon={isCompleted ? CheckCircle : PauseCircle}
        tone={isCompleted ? 'success' : 'warning'}
        title={`${name} ${isCompleted ? 'completed' : 'abandoned'} this checklist`}
        message={
          isCompleted
            ? 'Any answers you gave are part of its record.'
            : `“${run.abandonReason}”\nAny answers you gave are kept.`
        }
      />
    </Screen>
  );
}
