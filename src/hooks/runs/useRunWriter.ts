import { useCallback } from 'react';
import type { WriteContext } from '../../services/writeContext';
import { useInputSaver } from '../app/useInputSaver';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

/** Never rejects. Resolves to whether the write succeeded. */
export type RunWriter = (write: (context: WriteContext) => Promise<unknown>) => Promise<boolean>;

/** `useInputSaver` with the write context of the active organisation. */
export function useRunWriter(): RunWriter {
  const context = useWriteContext(useWorkspace().org.id);
  const saveInput = useInputSaver();
  return useCallback(write => saveInput(() => write(context)), [context, saveInput]);
}
