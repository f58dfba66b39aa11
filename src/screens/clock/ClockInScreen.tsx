import type { ReactElement } from 'react';
import { AlreadyOnShift } from '../../components/clock/AlreadyOnShift';
import { ClockInForm } from '../../components/clock/ClockInForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useNewId } from '../../hooks/app/useNewId';
import { useOpenWorkSession } from '../../hooks/clock/useOpenWorkSession';

export function ClockInScreen(): ReactElement {
  const timeEntryId = useNewId();
  const workSession = useOpenWorkSession();

  // The form stays on screen after its own clock-in, until the screen has closed.
  if (workSession === null || workSession?.clockIn.id === timeEntryId) {
    return <ClockInForm timeEntryId={timeEntryId} />;
  }
  return (
    <Screen header={<ScreenHeader title="Clock in" />}>
      {workSession && <AlreadyOnShift workSession={workSession} />}
    </Screen>
  );
}
