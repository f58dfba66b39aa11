import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { TodayChecklists } from '../../components/checklists/TodayChecklists';
import { UnsentHandovers } from '../../components/handover/UnsentHandovers';
import { WaitingHandoverRow } from '../../components/handover/WaitingHandoverRow';
import { MyTasks } from '../../components/home/MyTasks';
import { NextShifts } from '../../components/home/NextShifts';
import { OffShiftCard } from '../../components/home/OffShiftCard';
import { OnShiftCard } from '../../components/home/OnShiftCard';
import { SetupGuide } from '../../components/manage/SetupGuide';
import { MyHoursLink } from '../../components/timesheets/MyHoursLink';
import { Screen } from '../../components/ui/Screen';
import { useOpenWorkSession } from '../../hooks/clock/useOpenWorkSession';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';

export function HomeScreen(): ReactElement {
  const workSession = useOpenWorkSession();
  const refreshControl = useSyncRefreshControl();
  return (
    <Screen header={<TabHeader />} refreshControl={refreshControl}>
      {workSession !== undefined && (
        <>
          {workSession ? <OnShiftCard workSession={workSession} /> : <OffShiftCard />}
          {workSession && <WaitingHandoverRow site={workSession.site} />}
          <UnsentHandovers openClockInId={workSession?.clockIn.id ?? null} />
          <SetupGuide />
          <TodayChecklists />
          <MyTasks />
          <NextShifts />
          <MyHoursLink />
        </>
      )}
    </Screen>
  );
}
