import { SyncQueueScreen } from '../../screens/sync/SyncQueueScreen';
import { Stack } from '../Stack';

export const syncRoutes = <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />;
