import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { getChangedFields, hasFields } from '../../utils/changedFields';
import type { DraftSource } from './useDraft';

export interface FormChanges<Values> {
  /** The values that the form opened with. */
  initialValues: Values;
  changedValues: Partial<Values>;
}

/** Restores only the changed fields, and of those only the ones that nobody has saved since. */
export function useFormChanges<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): DraftSource<FormChanges<Values>> {
  const initialValues = form.formState.defaultValues as Values;
  const values = useWatch({ control: form.control }) as Values;
  const changedValues = getChangedFields(initialValues, values);
  return {
    changes: hasFields(changedValues) ? { initialValues, changedValues } : null,
    restore: draft => {
      const newerValues = getChangedFields(draft.initialValues, initialValues);
      form.reset(
        { ...form.getValues(), ...draft.changedValues, ...newerValues },
        { keepDefaultValues: true },
      );
    },
  };
}
