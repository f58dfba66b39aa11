import { useMemo } from 'react';
import { joinAnswers } from '../../database/projections/runAnswers';
import { findRunRecord, type RunRecord } from '../../database/queries/checklists';
import { compareTasks } from '../../domain/tasks';
import { runHistoryApi } from '../../store/api/runHistoryApi';
import type { Schemas } from '../../types/api';
import { useLiveQuery } from '../app/useLiveQuery';

export interface RunRecordQuery {
  /** Undefined while loading, and after a failure. */
  record: RunRecord | undefined;
  isOnDevice: boolean;
  error: unknown;
  retry: () => void;
}

function createRunRecord(documents: Schemas['DocumentSet']): RunRecord | undefined {
  const { runs = [], responses = [], templateVersions = [], media = [], tasks = [] } = documents;
  const run = runs[0];
  const version = templateVersions.find(({ id }) => id === run?.templateVersionId);
  if (!run || !version) {
    return undefined;
  }
  const sortedMedia = [...media].sort(
    (a, b) => Date.parse(a.capturedAt) - Date.parse(b.capturedAt),
  );
  return {
    run,
    version,
    answers: joinAnswers(responses, templateVersions, sortedMedia),
    auditEvents: documents.auditEvents ?? [],
    correctiveTasks: [...tasks].sort(compareTasks),
  };
}

/** Reads a run from SQLite, or from the server when this phone does not hold it. */
export function useRunRecord(runId: string): RunRecordQuery {
  const localRecord = useLiveQuery(findRunRecord, runId);
  const { currentData, error, isFetching, refetch } = runHistoryApi.useGetRunRecordQuery(runId, {
    skip: localRecord !== null,
  });
  const serverRecord = useMemo(() => currentData && createRunRecord(currentData), [currentData]);
  return {
    record: localRecord ?? serverRecord,
    isOnDevice: Boolean(localRecord),
    error: isFetching ? undefined : error,
    retry: () => void refetch(),
  };
}
