import { useCallback } from 'react';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { useToast } from './useToast';

/** Never rejects. Resolves to whether `save` succeeded. */
export type InputSaver = (save: () => Promise<unknown>) => Promise<boolean>;

/** Saves a keystroke or a toggle, and shows its failure. Unlike `useAction`, it drops no call. */
export function useInputSaver(): InputSaver {
  const { showError } = useToast();
  return useCallback(
    async save => {
      try {
        await save();
        return true;
      } catch (error) {
        if (getErrorCode(error) === undefined) {
          console.error(error);
        }
        showError(`That was not saved. ${describeError(error)}`);
        return false;
      }
    },
    [showError],
  );
}
