import { ChecklistRunScreen } from '../../screens/checklists/ChecklistRunScreen';
import { RunSummaryScreen } from '../../screens/checklists/RunSummaryScreen';
import { Stack } from '../Stack';

export const runRoutes = (
  <>
    <Stack.Screen
      name="ChecklistRun"
      component={ChecklistRunScreen}
      getId={({ params }) => params.runId}
    />
    <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
  </>
);
