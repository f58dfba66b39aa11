import { DataDeletionScreen } from '../../screens/profile/DataDeletionScreen';
import { EditNameScreen } from '../../screens/profile/EditNameScreen';
import { Stack } from '../Stack';

/** These need no active site. */
export const profileRoutes = (
  <>
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </>
);
