import { TaskDetailScreen } from '../../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../../screens/tasks/TaskFormScreen';
import { Stack } from '../Stack';

export const taskRoutes = (
  <>
    <Stack.Screen
      name="TaskDetail"
      component={TaskDetailScreen}
      getId={({ params }) => params.taskId}
    />
    <Stack.Screen name="TaskForm" component={TaskFormScreen} />
  </>
);
