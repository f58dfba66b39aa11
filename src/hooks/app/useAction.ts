import { useRef, useState } from 'react';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { useToast } from './useToast';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is running is ignored. */
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Wraps what a button does. A failure goes to `onError`, or by default to an error toast. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Arguments> {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...actionArguments);
    } catch (error) {
      if (getErrorCode(error) === undefined) {
        console.error(error);
      }
      if (onError) {
        onError(error);
      } else {
        showError(describeError(error));
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
