import { useCallback } from 'react';
import { commitDrafts } from '../../services/responses';
import { useRunWriter } from './useRunWriter';

/** Returns a stable function that turns the run's typed text into answers. */
export function useCommitDrafts(runId: string): () => Promise<boolean> {
  const write = useRunWriter();
  return useCallback(
    () =>
      write(context =>
        context.database.write(transaction => commitDrafts(transaction, context, runId)),
      ),
    [write, runId],
  );
}
