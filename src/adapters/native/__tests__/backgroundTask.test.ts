import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('registers the task that it defines', async () => {
  await registerBackgroundSync(jest.fn());

  expect(registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
});

it('reports a rejected sync as a failure', async () => {
  await registerBackgroundSync(() => Promise.reject(new Error('database is locked')));

  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult.Failed);
});
