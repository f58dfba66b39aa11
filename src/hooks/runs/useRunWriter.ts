import { useCallback } from 'react';
import type { WriteContext } from '../../services/writeContext';
import { describeError } from '../../utils/errorMessages';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

/** Never rejects. Resolves to whether the write succeeded. */
export type RunWriter = (write: (context: WriteContext) => Promise<unknown>) => Promise<boolean>;

/** Runs writes and shows their failures. Unlike `useAction`, it drops no call: each is an input. */
export function useRunWriter(): RunWriter {
  const context = useWriteContext(useWorkspace().org.id);
  const { showError } = useToast();
  return useCallback(
    async write => {
      try {
        await write(context);
        return true;
      } catch (error) {
        console.error(error);
        showError(`That was not saved. ${describeError(error)}`);
        return false;
      }
    },
    [context, showError],
  );
}
