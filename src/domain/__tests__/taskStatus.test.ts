import taskCarriedCases from '../../../test-vectors/taskCarried.json';
import taskStatusCases from '../../../test-vectors/taskStatus.json';
import type { Schemas } from '../../types/api';
import { isTaskCarried, listNextStatuses } from '../taskStatus';

const ACTORS = {
  manager: { isManager: true, isAssignee: false },
  assignee: { isManager: false, isAssignee: true },
  otherWorker: { isManager: false, isAssignee: false },
};

describe.each(['manager', 'assignee', 'otherWorker'] as const)('%s', actorName => {
  it.each(taskStatusCases)('lists the next statuses $name', testCase => {
    const fromStatus = testCase.fromStatus as Schemas['TaskStatus'];

    expect(listNextStatuses(fromStatus, ACTORS[actorName])).toEqual(testCase[actorName]);
  });
});

it.each(taskCarriedCases)('decides whether a task is carried: $name', testCase => {
  expect(isTaskCarried(testCase.carriedTimes, testCase.reassignedAt)).toBe(testCase.expected);
});
