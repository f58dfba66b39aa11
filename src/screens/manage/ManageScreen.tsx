import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { OperationsSection } from '../../components/manage/OperationsSection';
import { PeopleSection } from '../../components/manage/PeopleSection';
import { SetupSection } from '../../components/manage/SetupSection';
import { Screen } from '../../components/ui/Screen';

export function ManageScreen(): ReactElement {
  return (
    <Screen header={<TabHeader />}>
      <OperationsSection />
      <SetupSection />
      <PeopleSection />
    </Screen>
  );
}
