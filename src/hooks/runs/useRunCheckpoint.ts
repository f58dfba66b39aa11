import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { clearOpenRun, saveOpenRun } from '../../services/openRun';
import { useCommitDrafts } from './useCommitDrafts';
import { useRunWriter } from './useRunWriter';

/** Prepares the open run for the end of the app's process, which the camera can cause. */
export function useRunCheckpoint(runId: string): void {
  const navigation = useNavigation();
  const write = useRunWriter();
  const commitDrafts = useCommitDrafts(runId);

  useEffect(() => {
    function saveCheckpoint(): void {
      void write(context => saveOpenRun(context, runId));
      void commitDrafts();
    }
    saveCheckpoint();
    const subscription = AppState.addEventListener('change', saveCheckpoint);
    return () => subscription.remove();
  }, [write, commitDrafts, runId]);

  // Not on unmount: Android also unmounts the app when it destroys the activity behind the camera.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void write(clearOpenRun)),
    [navigation, write],
  );
}
