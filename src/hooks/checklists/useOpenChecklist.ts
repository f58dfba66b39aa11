import { useNavigation } from '@react-navigation/native';
import type { ChecklistRow } from '../../database/projections/checklistRows';
import { startRun } from '../../services/runs';
import { useAction } from '../app/useAction';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

/** Returns a function that starts or continues a row's run, or shows its record once it is done. */
export function useOpenChecklist(): (row: ChecklistRow) => Promise<void> {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);

  return useAction(async ({ runId, state, checklist, overview }: ChecklistRow) => {
    if (state === 'done') {
      navigation.navigate('RunRecord', { runId });
    } else if (checklist && overview?.run.status !== 'in_progress') {
      const { template } = checklist;
      const startedRunId = await startRun(context, {
        site,
        template,
        schedule: 'daily',
        locationFix: null,
      });
      navigation.navigate('ChecklistRun', { runId: startedRunId });
    } else {
      navigation.navigate('ChecklistRun', { runId });
    }
  }).run;
}
