import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { ClockOutForm } from '../../components/clock/ClockOutForm';
import { MissedClockOutForm } from '../../components/clock/MissedClockOutForm';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { OpenWorkSession } from '../../database/queries/attendance';
import { isClockOutMissed } from '../../domain/workSession';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useNow } from '../../hooks/app/useNow';
import { useHandoverForm } from '../../hooks/clock/useHandoverForm';
import { useOpenWorkSession } from '../../hooks/clock/useOpenWorkSession';
import { useWorkspace, WorkspaceContext } from '../../hooks/sites/useWorkspace';
import { type HandoverDraft, readHandoverDraft } from '../../services/handoverDrafts';

interface WorkSessionEndProps {
  workSession: OpenWorkSession;
  draft: HandoverDraft;
}

function WorkSessionEnd({ workSession, draft }: WorkSessionEndProps): ReactElement {
  const workspace = useWorkspace();
  const handover = useHandoverForm(workSession, draft);
  const Form = isClockOutMissed(workSession.clockIn, useNow()) ? MissedClockOutForm : ClockOutForm;
  // Everything in the form concerns the session's site, even when another one is active.
  return (
    <WorkspaceContext value={{ ...workspace, site: workSession.site }}>
      <Form workSession={workSession} handover={handover} />
    </WorkspaceContext>
  );
}

export function ClockOutScreen(): ReactElement {
  const navigation = useNavigation();
  const openWorkSession = useOpenWorkSession();
  // The form stays on screen after its clock-out, until the screen has closed.
  const [workSession, setWorkSession] = useState(openWorkSession);
  if (openWorkSession && openWorkSession !== workSession) {
    setWorkSession(openWorkSession);
  }
  const draft = useLiveQuery(readHandoverDraft, workSession?.clockIn.id ?? '');

  if (workSession && draft) {
    return <WorkSessionEnd workSession={workSession} draft={draft} />;
  }
  return (
    <Screen header={<ScreenHeader title="Clock out" />}>
      {openWorkSession === null && (
        <EmptyState
          icon={CheckCircle}
          title="You are not on shift"
          message="There is nothing to clock out of."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
