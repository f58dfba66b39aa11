import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { TodayChecklists } from '../../components/checklists/TodayChecklists';
import { MyTasks } from '../../components/home/MyTasks';
import { OffShiftCard } from '../../components/home/OffShiftCard';
import { OnShiftCard } from '../../components/home/OnShiftCard';
import { Screen } from '../../components/ui/Screen';
import { useOpenWorkSession } from '../../hooks/clock/useOpenWorkSession';

export function HomeScreen(): ReactElement {
  const workSession = useOpenWorkSession();
  return (
    <Screen header={<TabHeader />}>
      {workSession !== undefined && (
        <>
          {workSession ? <OnShiftCard workSession={workSession} /> : <OffShiftCard />}
          <TodayChecklists />
          <MyTasks />
        </>
      )}
    </Screen>
  );
}
