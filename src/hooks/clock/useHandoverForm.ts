import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { OpenWorkSession } from '../../database/queries/attendance';
import type { TimeEntry } from '../../database/schema/attendance';
import { handoverFormSchema, type HandoverFormValues } from '../../domain/handovers';
import {
  type HandoverDraft,
  type HandoverDraftChange,
  updateHandoverDraft,
} from '../../services/handoverDrafts';
import { clockOut, type Departure } from '../../services/timeEntries';
import { type Action, useAction } from '../app/useAction';
import { useInputSaver } from '../app/useInputSaver';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';

export interface HandoverForm {
  clockIn: TimeEntry;
  control: Control<HandoverFormValues>;
  setNote: (note: string) => void;
  draft: HandoverDraft;
  /** A failure shows an error toast. */
  changeDraft: (change: HandoverDraftChange) => void;
  /** Validates the handover, then clocks out. A null departure is invalid, so it only validates. */
  submit: Action<[departure: Departure | null]>;
}

/** Holds the handover that ends `workSession`, and stores each change in its draft. */
export function useHandoverForm(workSession: OpenWorkSession, draft: HandoverDraft): HandoverForm {
  const navigation = useNavigation();
  const { clockIn, site } = workSession;
  const context = useWriteContext(site.orgId);
  const { showSuccess } = useToast();
  const saveInput = useInputSaver();
  const id = useNewId();
  const { control, handleSubmit, setValue, subscribe } = useForm<HandoverFormValues>({
    resolver: zodResolver(handoverFormSchema),
    defaultValues: { note: draft.note },
  });

  const changeDraft = useCallback(
    (change: HandoverDraftChange) => {
      const address = { clockInId: clockIn.id, siteId: site.id };
      void saveInput(() => updateHandoverDraft(context, address, change));
    },
    [context, clockIn.id, site.id, saveInput],
  );

  useEffect(
    () =>
      subscribe({
        name: 'note',
        formState: { values: true },
        callback: ({ values }) => changeDraft(() => ({ note: values.note })),
      }),
    [subscribe, changeDraft],
  );

  const submit = useAction((departure: Departure | null) =>
    handleSubmit(async ({ note }) => {
      if (departure) {
        await clockOut(context, { id, workSession, departure, note });
        showSuccess(`Clocked out of ${site.name}`);
        navigation.goBack();
      }
    })(),
  );

  function setNote(note: string): void {
    setValue('note', note, { shouldValidate: true });
  }

  return { clockIn, control, setNote, draft, changeDraft, submit };
}
