import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { hasInvalidNumber } from '../../database/projections/runForm';
import { formatLimits } from '../../domain/answerFormat';
import type { ResponseResult } from '../../domain/grading';
import { useDraftText } from '../../hooks/runs/useDraftText';
import { fonts } from '../../styles/typography';
import type { TemplateItem } from '../../types/api';
import { DecimalField } from '../ui/DecimalField';
import type { AnswerProps } from './answerProps';

export const INVALID_NUMBER_MESSAGE = 'Enter one number, such as 4.5 or -18';

/** A sign or a separator that is still waiting for its digits. */
const UNFINISHED_NUMBER_PATTERN = /^[+\-\u2212]?[.,]?$/;

/** A failed reading has a banner that names the limits. */
function describeLimits(item: TemplateItem, result: ResponseResult | null): string | undefined {
  const limits = formatLimits(item);
  if (limits === null || result === 'fail') {
    return undefined;
  }
  return result === 'pass' ? `Pass. Allowed: ${limits}` : `Allowed: ${limits}`;
}

export function NumberAnswer({ target, answer, draft, error }: AnswerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const text = useDraftText(target, 'valueText', draft?.valueText ?? String(answer?.value ?? ''));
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
      placeholder="Reading"
      unit={target.item.unit}
      hint={describeLimits(target.item, answer?.result ?? null)}
      error={isMistyped ? INVALID_NUMBER_MESSAGE : error}
      returnKeyType="done"
      onChangeText={handleChangeText}
      style={text.value !== '' && styles.reading}
    />
  );
}

const styles = StyleSheet.create({
  reading: { fontFamily: fonts.semibold, fontSize: 20 },
});
