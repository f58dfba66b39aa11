import { InspectionPackScreen } from '../../screens/exports/InspectionPackScreen';
import { NewPackScreen } from '../../screens/exports/NewPackScreen';
import { Stack } from '../Stack';

export const exportRoutes = (
  <>
    <Stack.Screen name="InspectionPack" component={InspectionPackScreen} />
    <Stack.Screen name="NewPack" component={NewPackScreen} />
  </>
);
