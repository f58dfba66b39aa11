import { OverviewRecordsScreen } from '../../screens/overview/OverviewRecordsScreen';
import { OverviewScreen } from '../../screens/overview/OverviewScreen';
import { SiteOverviewScreen } from '../../screens/overview/SiteOverviewScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { Stack } from '../Stack';

export const overviewRoutes = (
  <>
    <Stack.Screen name="Overview" component={OverviewScreen} />
    <Stack.Screen name="SiteOverview" component={SiteOverviewScreen} />
    <Stack.Screen name="OverviewRecords" component={OverviewRecordsScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
  </>
);
