import { ClockInScreen } from '../../screens/clock/ClockInScreen';
import { ClockOutScreen } from '../../screens/clock/ClockOutScreen';
import { Stack } from '../Stack';

export const clockRoutes = (
  <>
    <Stack.Screen name="ClockIn" component={ClockInScreen} />
    <Stack.Screen name="ClockOut" component={ClockOutScreen} />
  </>
);
