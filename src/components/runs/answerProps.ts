import type { RunAnswer } from '../../database/projections/runAnswers';
import type { AnswerDraft, AnswerTarget } from '../../database/projections/runForm';

/** What each control of an item's card needs in order to show and change the user's answer. */
export interface AnswerProps {
  target: AnswerTarget;
  answer: RunAnswer | null;
  draft: AnswerDraft | undefined;
  /** Why the item keeps the run from being completed. */
  error?: string;
}
