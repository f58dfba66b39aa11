import { selectSendableEntries } from '../dependencies';

const comment = {
  id: 'comment-entry',
  collection: 'comments',
  docId: 'comment',
  siteId: 'site',
  parentIds: ['task'],
  state: 'queued',
  action: 'create',
};

function createFailedTaskEntry(action: string) {
  return {
    id: 'task-entry',
    collection: 'tasks',
    docId: 'task',
    siteId: 'site',
    parentIds: [],
    state: 'failed',
    action,
  };
}

it.each(['edit', 'changeStatus'])('sends a comment after a failed %s of its task', action => {
  expect(selectSendableEntries([createFailedTaskEntry(action), comment])).toEqual([comment]);
});

it('holds a comment back after the failed creation of its task', () => {
  expect(selectSendableEntries([createFailedTaskEntry('create'), comment])).toEqual([]);
});
