import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { describeError } from '../../utils/errorMessages';
import { type ErrorCode, getErrorCode } from '../../utils/errors';
import { useAction } from './useAction';

export interface OnlineSubmit {
  submit: () => void;
  isSubmitting: boolean;
  /** The last failure, unless it belongs to a field. */
  errorMessage: string | null;
}

/** Validates `form` and sends it. A failure listed in `fieldsByErrorCode` shows under that field. */
export function useOnlineSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<void>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Values>>> = {},
): OnlineSubmit {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown): void {
    const fieldName = fieldsByErrorCode[getErrorCode(error) as ErrorCode];
    if (fieldName) {
      form.setError(fieldName, { message: describeError(error) }, { shouldFocus: true });
    } else {
      setErrorMessage(describeError(error));
    }
  }

  const action = useAction(() => {
    setErrorMessage(null);
    return form.handleSubmit(send)();
  }, showError);

  return { submit: () => void action.run(), isSubmitting: action.isRunning, errorMessage };
}
