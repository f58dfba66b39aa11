import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { hasInvalidNumber } from '../../database/queries/runForm';
import { formatLimits } from '../../domain/answerFormat';
import { useDraftText } from '../../hooks/runs/useDraftText';
import { fonts } from '../../styles/typography';
import { DecimalField } from '../ui/DecimalField';
import type { AnswerProps } from './answerProps';

export const INVALID_NUMBER_MESSAGE = 'Enter one number, such as 4.5 or -18';

/** A sign or a separator that is still waiting for its digits. */
const UNFINISHED_NUMBER_PATTERN = /^[+\-\u2212]?[.,]?$/;

export function NumberAnswer({ target, answer, draft, error }: AnswerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const text = useDraftText(target, 'valueText', draft?.valueText ?? String(answer?.value ?? ''));
  const limits = formatLimits(target.item);
  const isMistyped = hasInvalidNumber(draft) && !UNFINISHED_NUMBER_PATTERN.test(text.value);

  function handleChangeText(newText: string): void {
    text.onChangeText(newText);
    // After the sign button, the digits come next.
    if (newText === '-') {
      inputRef.current?.focus();
    }
  }

  return (
    <DecimalField
      {...text}
      ref={inputRef}
      label={target.item.label}
      hideLabel
      unit={target.item.unit}
      hint={limits && answer?.result !== 'fail' ? `Allowed: ${limits}` : undefined}
      error={isMistyped ? INVALID_NUMBER_MESSAGE : error}
      returnKeyType="done"
      onChangeText={handleChangeText}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.semibold, fontSize: 20 },
});
