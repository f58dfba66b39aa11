import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import type { OpenWorkSession } from '../../database/queries/attendance';
import { clockOut, type Departure, saveHandoverDraft } from '../../services/timeEntries';
import { describeError } from '../../utils/errorMessages';
import { type Action, useAction } from '../app/useAction';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';

const handoverSchema = z.object({
  note: z.string().trim().min(1, 'Write a note, or tap Nothing to report'),
});

export type HandoverValues = z.infer<typeof handoverSchema>;

export interface HandoverForm {
  control: Control<HandoverValues>;
  setNote: (note: string) => void;
  /** Validates the handover, then clocks out. A null departure is invalid, so it only validates. */
  submit: Action<[departure: Departure | null]>;
}

/** Holds the handover that ends `workSession`, and stores its note on each change. */
export function useHandoverForm(workSession: OpenWorkSession, draftNote: string): HandoverForm {
  const navigation = useNavigation();
  const context = useWriteContext(workSession.site.orgId);
  const { showSuccess, showError } = useToast();
  const id = useNewId();
  const { control, handleSubmit, setValue, subscribe } = useForm<HandoverValues>({
    resolver: zodResolver(handoverSchema),
    defaultValues: { note: draftNote },
  });
  const clockInId = workSession.clockIn.id;

  useEffect(
    () =>
      subscribe({
        name: 'note',
        formState: { values: true },
        callback: ({ values }) => {
          saveHandoverDraft(context, clockInId, values.note).catch(error =>
            showError(describeError(error)),
          );
        },
      }),
    [subscribe, context, clockInId, showError],
  );

  const submit = useAction((departure: Departure | null) =>
    handleSubmit(async ({ note }) => {
      if (departure) {
        await clockOut(context, { id, workSession, departure, note });
        showSuccess(`Clocked out of ${workSession.site.name}`);
        navigation.goBack();
      }
    })(),
  );

  return { control, setNote: note => setValue('note', note, { shouldValidate: true }), submit };
}
