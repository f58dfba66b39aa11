import { ShiftEditorScreen } from '../../screens/shifts/ShiftEditorScreen';
import { ShiftPlanScreen } from '../../screens/shifts/ShiftPlanScreen';
import { UpcomingShiftsScreen } from '../../screens/shifts/UpcomingShiftsScreen';
import { Stack } from '../Stack';

export const shiftRoutes = (
  <>
    <Stack.Screen name="ShiftPlan" component={ShiftPlanScreen} />
    <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
    <Stack.Screen name="MyShifts" component={UpcomingShiftsScreen} />
  </>
);
