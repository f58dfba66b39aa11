import { useEffect, useRef, useState } from 'react';
import type { AnswerTarget, DraftField } from '../../database/projections/runForm';
import { saveDraft } from '../../services/responses';
import { useCommitDrafts } from './useCommitDrafts';
import { useRunWriter } from './useRunWriter';

export interface DraftText {
  value: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

// A reading gets its verdict promptly. Prose has longer pauses, and each commit is audited.
const NUMBER_COMMIT_DELAY_MS = 1200;
const PROSE_COMMIT_DELAY_MS = 5000;

/**
 * Returns the props of an input whose every keystroke is stored as a draft, and committed after a
 * pause or on blur. `storedText` is the draft if there is one, and otherwise the answer.
 */
export function useDraftText(
  target: AnswerTarget,
  field: DraftField,
  storedText: string,
): DraftText {
  const write = useRunWriter();
  const commitDrafts = useCommitDrafts(target.runId);
  // The database lags behind the keyboard, so it cannot drive an input that is being edited.
  const [typedText, setTypedText] = useState<string | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout> | null>(null);
  const isNumber = field === 'valueText' && target.item.kind === 'number';

  useEffect(
    () => () => {
      if (timerRef.current !== null) {
        clearTimeout(timerRef.current);
        void commitDrafts();
      }
    },
    [commitDrafts],
  );

  function cancelTimer(): void {
    clearTimeout(timerRef.current ?? undefined);
    timerRef.current = null;
  }

  function handleChangeText(text: string): void {
    setTypedText(text);
    void write(context => saveDraft(context, target, field, text));
    cancelTimer();
    timerRef.current = setTimeout(
      commitDrafts,
      isNumber ? NUMBER_COMMIT_DELAY_MS : PROSE_COMMIT_DELAY_MS,
    );
  }

  async function handleBlur(): Promise<void> {
    cancelTimer();
    if (await commitDrafts()) {
      setTypedText(currentText => (currentText === typedText ? null : currentText));
    }
  }

  return { value: typedText ?? storedText, onChangeText: handleChangeText, onBlur: handleBlur };
}
