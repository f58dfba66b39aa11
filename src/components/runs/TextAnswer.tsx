import type { ReactElement } from 'react';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import { useDraftText } from '../../hooks/runs/useDraftText';
import { TextField } from '../ui/TextField';
import type { AnswerProps } from './answerProps';

export function TextAnswer({ target, answer, draft, error }: AnswerProps): ReactElement {
  const text = useDraftText(target, 'valueText', draft?.valueText ?? String(answer?.value ?? ''));
  return (
    <TextField
      {...text}
      label={target.item.label}
      hideLabel
      placeholder="Type your answer"
      error={error}
      multiline
      maxLength={MAX_PARAGRAPH_LENGTH}
    />
  );
}
