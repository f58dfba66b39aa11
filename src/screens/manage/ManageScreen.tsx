import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { PeopleSection } from '../../components/manage/PeopleSection';
import { SetupSection } from '../../components/manage/SetupSection';
import { Screen } from '../../components/ui/Screen';

export function ManageScreen(): ReactElement {
  return (
    <Screen header={<TabHeader />}>
      <SetupSection />
      <PeopleSection />
    </Screen>
  );
}
