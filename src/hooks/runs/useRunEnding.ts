import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Run } from '../../database/schema/runs';
import { abandonRun, completeRun } from '../../services/runs';
import { type Action, useAction } from '../app/useAction';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';
import { useRunLocation } from './useRunLocation';

export interface RunEnding {
  complete: Action<[]>;
  abandon: Action<[reason: string]>;
  /** True once Complete has been refused. */
  showsProblems: boolean;
}

/** `onProblem` receives the index of the first row that keeps the run from being completed. */
export function useRunEnding(run: Run, onProblem: (rowIndex: number) => void): RunEnding {
  const runId = run.id;
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const getLocationFix = useRunLocation(run);
  const [showsProblems, setShowsProblems] = useState(false);

  const complete = useAction(async () => {
    Keyboard.dismiss();
    const [problemIndex] = await completeRun(context, {
      site,
      runId,
      locationFix: getLocationFix(),
    });
    if (problemIndex === undefined) {
      void notificationAsync(NotificationFeedbackType.Success);
      return;
    }
    void notificationAsync(NotificationFeedbackType.Warning);
    setShowsProblems(true);
    onProblem(problemIndex);
  });
  const abandon = useAction((reason: string) => abandonRun(context, { site, runId, reason }));

  return { complete, abandon, showsProblems };
}
