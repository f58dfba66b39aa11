import { useEffect } from 'react';
import type { Connection } from '../../database/client';
import { isStreamLoaded } from '../../database/queries/streams';
import { findTaskRecord, type TaskRecord } from '../../database/queries/taskRecord';
import { taskApi } from '../../store/api/taskApi';
import { useLiveQuery } from '../app/useLiveQuery';
import { useWorkspace } from '../sites/useWorkspace';
import { useSyncNow } from '../sync/useSyncNow';

export interface TaskRecordQuery {
  /** Undefined while loading, and after a failure. */
  record: TaskRecord | undefined;
  isOnDevice: boolean;
  /** False until SQLite has been read. */
  isMissing: boolean;
  error: unknown;
  retry: () => void;
}

/** No pull updates a task that this device created for a site that it does not sync. */
async function findCurrentTaskRecord(
  connection: Connection,
  taskId: string,
  activeSiteId: string,
): Promise<TaskRecord | null> {
  const record = await findTaskRecord(connection, taskId);
  if (!record || record.task.siteId === activeSiteId || record.unsentEntries.length > 0) {
    return record;
  }
  return (await isStreamLoaded(connection, record.task.siteId)) ? record : null;
}

/** Reads a task from SQLite. One that is not there is read from the server until a pull brings it. */
export function useTaskRecord(taskId: string): TaskRecordQuery {
  const syncNow = useSyncNow();
  const localRecord = useLiveQuery(findCurrentTaskRecord, taskId, useWorkspace().site.id);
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
    isMissing,
    error: isMissing && !isFetching ? error : undefined,
    retry: () => void refetch(),
  };
}
