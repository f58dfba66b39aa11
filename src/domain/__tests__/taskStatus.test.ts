import taskStatusCases from '../../../test-vectors/taskStatus.json';
import type { Schemas } from '../../types/api';
import { listNextStatuses } from '../taskStatus';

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
