import type { ReactElement } from 'react';
import { TabHeader } from '../../components/app/TabHeader';
import { OperationsSection } from '../../components/manage/OperationsSection';
import { PeopleSection } from '../../components/manage/PeopleSection';
import { SetupSection } from '../../components/manage/SetupSection';
import { OverviewSummary } from '../../components/overview/OverviewSummary';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { useOverview } from '../../hooks/overview/useOverview';

export function ManageScreen(): ReactElement {
  const overview = useOverview();
  return (
    <Screen header={<TabHeader />} refreshControl={useRefreshControl(overview.refetch)}>
      <OnlineContent query={overview} compact>
        {({ sites, reviewCount }) => <OverviewSummary sites={sites} reviewCount={reviewCount} />}
      </OnlineContent>
      <OperationsSection />
      <SetupSection />
      <PeopleSection />
    </Screen>
  );
}
