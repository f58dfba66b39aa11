import { findCurrentTaskRecord, type TaskRecord } from '../../database/queries/taskRecord';
import { taskApi } from '../../store/api/taskApi';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';

export interface TaskRecordQuery {
  /** Undefined while loading, and after a failure. */
  record: TaskRecord | undefined;
  isOnDevice: boolean;
  /** False until SQLite has been read. */
  isMissing: boolean;
  error: unknown;
  retry: () => void;
}

/** Reads a task from SQLite. One that is not there is read from the server until a pull brings it. */
export function useTaskRecord(taskId: string): TaskRecordQuery {
  const localRecord = useLiveQuery(findCurrentTaskRecord, taskId, useWorkspace().site.id);
  const isMissing = localRecord === null;
  const { currentData, error, isFetching, refetch } = taskApi.useGetTaskRecordQuery(taskId, {
    skip: !isMissing,
  });

  return {
    record: localRecord ?? currentData ?? undefined,
    isOnDevice: Boolean(localRecord),
    isMissing,
    error: isMissing && !isFetching ? error : undefined,
    retry: () => void refetch(),
  };
}
