import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';
import { getChangedFields, hasFields } from '../../utils/changedFields';
import type { DraftSource } from './useDraft';

/** Returns only the changed fields, so that restoring them keeps a colleague's edit of the rest. */
export function useFormChanges<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): DraftSource<Partial<Values>> {
  const values = useWatch({ control: form.control }) as Values;
  const changes = getChangedFields(form.formState.defaultValues as Values, values);
  return {
    changes: hasFields(changes) ? changes : null,
    restore: storedChanges =>
      form.reset({ ...form.getValues(), ...storedChanges }, { keepDefaultValues: true }),
  };
}
