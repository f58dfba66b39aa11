import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { findInterruptedRunId } from '../../services/openRun';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

/** Reopens the run that was on screen when the app's process ended. */
export function useReopenInterruptedRun(): void {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);

  useEffect(() => {
    findInterruptedRunId(context, site.id).then(
      runId => runId && navigation.navigate('ChecklistRun', { runId }),
      console.error,
    );
  }, [navigation, context, site.id]);
}
