import type { TaskRecord } from '../../database/queries/taskRecord';
import type { Schemas } from '../../types/api';
import { serverApi } from './serverApi';

function createTaskRecord({ documents }: Schemas['TaskRecordResponse']): TaskRecord | null {
  const { tasks = [], media = [], comments = [], auditEvents = [], handovers = [] } = documents;
  const task = tasks[0];
  if (!task) {
    return null;
  }
  return {
    task,
    photos: [...media].sort((a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt)),
    comments,
    auditEvents,
    handovers: [...handovers].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    unsentEntries: [],
  };
}

export const taskApi = serverApi.injectEndpoints({
  endpoints: build => ({
    getTaskRecord: build.query<TaskRecord | null, string>({
      query: taskId => ({ url: `/tasks/${encodeURIComponent(taskId)}/record` }),
      transformResponse: createTaskRecord,
      // No sync updates this result, so an earlier visit's status could mislead.
      keepUnusedDataFor: 0,
    }),
  }),
});
