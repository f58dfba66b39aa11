import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';
import { incidentFormSchema, type IncidentFormValues } from '../../domain/incidents';
import {
  discardIncidentDraft,
  type IncidentTarget,
  saveIncidentDraft,
  submitIncidentDraft,
} from '../../services/incidentDrafts';
import type { NewIncident } from '../../services/incidents';
import type { CapturedMedia } from '../../services/media/capture';
import { type Action, useAction } from '../app/useAction';
import { useAdapters } from '../app/useAdapters';
import { useInputSaver } from '../app/useInputSaver';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';

export interface IncidentFormState {
  control: Control<IncidentFormValues>;
  photos: CapturedMedia[];
  addPhoto: (photo: CapturedMedia) => Promise<void>;
  removePhoto: (photo: CapturedMedia) => Promise<void>;
  submit: Action<[]>;
  leaveGuard: LeaveGuard;
}

function hasChanges(draft: NewIncident, editedIncident: NewIncident | null): boolean {
  if (!editedIncident) {
    return draft.description.trim() !== '' || draft.photos.length > 0;
  }
  return (
    draft.description.trim() !== editedIncident.description ||
    draft.severity !== editedIncident.severity ||
    draft.photos.map(({ id }) => id).join() !== editedIncident.photos.map(({ id }) => id).join()
  );
}

/** Stores the draft on each change, because the camera can end the app's process. */
export function useIncidentForm(
  target: IncidentTarget,
  storedDraft: NewIncident | null,
  editedIncident: NewIncident | null,
): IncidentFormState {
  const navigation = useNavigation();
  const context = useWriteContext(useWorkspace().org.id);
  const { files } = useAdapters();
  const { showSuccess } = useToast();
  const saveInput = useInputSaver();
  const newId = useNewId();
  const [id] = useState(storedDraft?.id ?? newId);
  const [photos, setPhotos] = useState(storedDraft?.photos ?? []);
  const { control, handleSubmit } = useForm<IncidentFormValues>({
    resolver: zodResolver(incidentFormSchema),
    defaultValues: {
      severity: storedDraft?.severity ?? 'medium',
      description: storedDraft?.description ?? '',
    },
  });
  const [severity, description] = useWatch({ control, name: ['severity', 'description'] });
  const draft: NewIncident = { id, siteId: target.siteId, severity, description, photos };
  const leaveGuard = useLeaveGuard(hasChanges(draft, editedIncident));
  // The handover's draft refers to these files until the edit is saved.
  const savedPhotos = editedIncident?.photos ?? [];
  const isClosedRef = useRef(false);

  async function removeFiles(candidates: CapturedMedia[], kept: CapturedMedia[]): Promise<void> {
    const removed = candidates.filter(photo => !kept.some(other => other.id === photo.id));
    await Promise.all(removed.map(({ localPath }) => files.remove(localPath)));
  }

  /** Stores first, so that a photo on screen is always in the draft. */
  async function changePhotos(nextPhotos: CapturedMedia[]): Promise<void> {
    try {
      if (!isClosedRef.current) {
        await saveIncidentDraft(context, target, { ...draft, photos: nextPhotos });
      }
    } finally {
      setPhotos(nextPhotos);
    }
  }

  const saveDraft = useEffectEvent(() => {
    if (!isClosedRef.current) {
      void saveInput(() => saveIncidentDraft(context, target, draft));
    }
  });
  useEffect(() => saveDraft(), [severity, description, photos]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveDraft());
    return () => subscription.remove();
  }, []);

  const discard = useAction(async () => {
    if (!isClosedRef.current) {
      isClosedRef.current = true;
      await discardIncidentDraft(context, target);
      await removeFiles(photos, savedPhotos);
    }
  });
  // Not on unmount: Android also unmounts the app when it destroys the activity behind the camera.
  const discardIfUnchanged = useEffectEvent(() => {
    if (!hasChanges(draft, editedIncident)) {
      void discard.run();
    }
  });
  useEffect(() => navigation.addListener('beforeRemove', () => discardIfUnchanged()), [navigation]);

  const submit = useAction(() =>
    handleSubmit(async values => {
      if (isClosedRef.current) {
        return;
      }
      await submitIncidentDraft(context, target, { ...draft, ...values });
      isClosedRef.current = true;
      showSuccess(target.clockInId ? 'Incident added to your handover' : 'Incident reported');
      leaveGuard.allowLeave();
      navigation.goBack();
      await removeFiles(savedPhotos, photos);
    })(),
  );

  return {
    control,
    photos,
    addPhoto: photo => changePhotos([...photos, photo]),
    removePhoto: async photo => {
      await changePhotos(photos.filter(other => other.id !== photo.id));
      await removeFiles([photo], savedPhotos);
    },
    submit,
    leaveGuard: {
      ...leaveGuard,
      confirmLeave: () => {
        void discard.run();
        leaveGuard.confirmLeave();
      },
    },
  };
}
