import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { findFormDraft, type FormName, storeFormDraft } from '../../services/formDrafts';
import { describeError } from '../../utils/errorMessages';
import { useInputSaver } from './useInputSaver';
import { useToast } from './useToast';
import { useUserServices } from './useUserServices';

export interface DraftSource<Changes> {
  /** A JSON value, or null while the form is as it opened. */
  changes: Changes | null;
  restore: (changes: Changes) => void;
}

/**
 * Stores a form's changes as they are made, and restores them when the form next mounts. Returns
 * the function that deletes the draft for good. Unmounting keeps the draft, because Android also
 * unmounts the app when it destroys the activity. `subjectId` must not change while mounted.
 */
export function useDraft<Changes>(
  formName: FormName,
  subjectId: string,
  { changes, restore }: DraftSource<Changes>,
): () => void {
  const { database } = useUserServices();
  const { showError } = useToast();
  const saveInput = useInputSaver();
  const [isLoaded, setIsLoaded] = useState(false);
  const storedJsonRef = useRef('null');
  const isDeletedRef = useRef(false);
  const changesJson = JSON.stringify(changes);

  function storeDraft(draft: Changes | null): void {
    void saveInput(() =>
      database.write(transaction => storeFormDraft(transaction, formName, subjectId, draft)),
    );
  }

  const receiveDraft = useEffectEvent((draft: Changes | null) => {
    storedJsonRef.current = JSON.stringify(draft);
    if (draft !== null && changes === null) {
      restore(draft);
    }
    setIsLoaded(true);
  });
  useEffect(() => {
    database
      .read(connection => findFormDraft<Changes>(connection, formName, subjectId))
      .then(
        draft => receiveDraft(draft),
        error => showError(describeError(error)),
      );
  }, [database, formName, subjectId, showError]);

  const storeChanges = useEffectEvent(() => storeDraft(changes));
  useEffect(() => {
    if (isLoaded && !isDeletedRef.current && changesJson !== storedJsonRef.current) {
      storedJsonRef.current = changesJson;
      storeChanges();
    }
  }, [isLoaded, changesJson]);

  return () => {
    isDeletedRef.current = true;
    storeDraft(null);
  };
}
