import { useEffect } from 'react';
import { findTaskRecord, type TaskRecord } from '../../database/queries/taskRecord';
import { taskApi } from '../../store/api/taskApi';
import { useLiveQuery } from '../app/useLiveQuery';
import { useSyncNow } from '../sync/useSyncNow';

export interface TaskRecordQuery {
  /** Undefined while loading, and after a failure. */
  record: TaskRecord | undefined;
  isOnDevice: boolean;
  error: unknown;
  retry: () => void;
}

/** Reads a task from SQLite. One that is not there is read from the server until a pull brings it. */
export function useTaskRecord(taskId: string): TaskRecordQuery {
  const syncNow = useSyncNow();
  const localRecord = useLiveQuery(findTaskRecord, taskId);
  const isMissing = localRecord === null;
  const { currentData, error, isFetching, refetch } = taskApi.useGetTaskRecordQuery(taskId, {
    skip: !isMissing,
  });

  useEffect(() => {
    if (isMissing) {
      void syncNow();
    }
  }, [isMissing, syncNow]);

  return {
    record: localRecord ?? currentData ?? undefined,
    isOnDevice: Boolean(localRecord),
    error: isMissing && !isFetching ? error : undefined,
    retry: () => void refetch(),
  };
}
