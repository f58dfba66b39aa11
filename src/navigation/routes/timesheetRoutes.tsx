import { CorrectTimeScreen } from '../../screens/timesheets/CorrectTimeScreen';
import { MyHoursScreen } from '../../screens/timesheets/MyHoursScreen';
import { PersonHoursScreen } from '../../screens/timesheets/PersonHoursScreen';
import { ReviewQueueScreen } from '../../screens/timesheets/ReviewQueueScreen';
import { TimesheetsScreen } from '../../screens/timesheets/TimesheetsScreen';
import { WorkSessionScreen } from '../../screens/timesheets/WorkSessionScreen';
import { Stack } from '../Stack';

export const timesheetRoutes = (
  <>
    <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
    <Stack.Screen
      name="WorkSession"
      component={WorkSessionScreen}
      getId={({ params }) => params.workSession.clockIn.id}
    />
    <Stack.Screen name="CorrectTime" component={CorrectTimeScreen} />
    <Stack.Screen name="Timesheets" component={TimesheetsScreen} />
    <Stack.Screen name="PersonHours" component={PersonHoursScreen} />
    <Stack.Screen name="MyHours" component={MyHoursScreen} />
  </>
);
