import type { Run } from '../../database/schema/runs';
import { locateRun } from '../../services/runs';
import type { LocationFix } from '../../types/api';
import { useWriteContext } from '../app/useWriteContext';
import { useOptionalLocationFix } from '../clock/useOptionalLocationFix';
import { useWorkspace } from '../sites/useWorkspace';

/** Records the first fix on `run`. Returns a function that gives the latest fresh fix, or null. */
export function useRunLocation(run: Run): () => LocationFix | null {
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);

  return useOptionalLocationFix(locationFix => {
    if (run.locatedBy === null) {
      // The location is optional and the next fix tries again, so the user is not interrupted.
      locateRun(context, { site, runId: run.id, locationFix }).catch(console.error);
    }
  });
}
