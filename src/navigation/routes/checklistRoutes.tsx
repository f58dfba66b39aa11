import { RunRecordScreen } from '../../screens/checklists/RunRecordScreen';
import { Stack } from '../Stack';

export const checklistRoutes = (
  <Stack.Screen name="RunRecord" component={RunRecordScreen} getId={({ params }) => params.runId} />
);
