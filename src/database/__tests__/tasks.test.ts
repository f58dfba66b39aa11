import { seedStoredTask } from '../../../dev/testing/storedTasks';
import { createWriteContext, SITE_ID } from '../../../dev/testing/workspace';
import { compareTasks, TASK_PRIORITIES } from '../../domain/tasks';
import { ALL_OPEN_TASKS, countOpenTasks, listOpenTasks, listTasks } from '../queries/tasks';

const EARLIER = '2026-06-14T08:00:00.000Z';
const LATER = '2026-06-15T08:00:00.000Z';

/** Stores 24 open tasks, the least urgent first: each priority, due time and creation time. */
async function createTaskDatabase() {
  const context = await createWriteContext();
  for (const priority of [...TASK_PRIORITIES].reverse()) {
    for (const dueAt of [null, LATER, EARLIER]) {
      for (const createdAt of [LATER, EARLIER]) {
        await seedStoredTask(context, { title: `Café ${priority}`, priority, dueAt, createdAt });
      }
    }
  }
  return context.database;
}

it('lists the most urgent open tasks, in the order of compareTasks', async () => {
  const database = await createTaskDatabase();
  const openTasks = await database.read(connection => listOpenTasks(connection, SITE_ID));

  const page = await database.read(connection =>
    listTasks(connection, SITE_ID, ALL_OPEN_TASKS, 20),
  );

  expect(page).toEqual(openTasks.sort(compareTasks).slice(0, 20));
});

it.each([
  [{}, 24],
  [{ overdueAt: LATER }, 8],
  [{ searchText: 'cafe high' }, 6],
  [{ searchText: 'cafe high', overdueAt: LATER }, 2],
  [{ assigneeIds: ['someone else'] }, 0],
])('counts the open tasks that match %j', async (changes, expectedCount) => {
  const database = await createTaskDatabase();

  const taskCount = await database.read(connection =>
    countOpenTasks(connection, SITE_ID, { ...ALL_OPEN_TASKS, ...changes }),
  );

  expect(taskCount).toBe(expectedCount);
});
