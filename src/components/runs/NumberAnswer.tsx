import { type ReactElement, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { hasInvalidNumber } from '../../database/projections/runForm';
import { formatLimits } from '../../domain/answerFormat';
import { useDraftText } from '../../hooks/runs/useDraftText';
import { fonts } from '../../styles/typography';
import { DecimalField } from '../ui/DecimalField';
import { IconText } from '../ui/IconText';
import { Column } from '../ui/Layout';
import type { AnswerProps } from './answerProps';

export const INVALID_NUMBER_MESSAGE = 'Enter one number, such as 4.5 or -18';

/** A sign or a separator that is still waiting for its digits. */
const UNFINISHED_NUMBER_PATTERN = /^[+\-\u2212]?[.,]?$/;

export function NumberAnswer({ target, answer, draft, error }: AnswerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const text = useDraftText(target, 'valueText', draft?.valueText ?? String(answer?.value ?? ''));
  const isMistyped = hasInvalidNumber(draft) && !UNFINISHED_NUMBER_PATTERN.test(text.value);
  const fieldError = isMistyped ? INVALID_NUMBER_MESSAGE : error;
  const limits = formatLimits(target.item);

  function handleChangeText(newText: string): void {
    text.onChangeText(newText);
    // After the sign button, the digits come next.
    if (newText === '-') {
      inputRef.current?.focus();
    }
  }

  return (
    <Column gap="sm">
      <DecimalField
        {...text}
        ref={inputRef}
        label={target.item.label}
        hideLabel
        placeholder="Reading"
        unit={target.item.unit}
        hint={limits !== null && !answer?.result ? `Allowed: ${limits}` : undefined}
        error={fieldError}
        returnKeyType="done"
        onChangeText={handleChangeText}
        style={text.value !== '' && styles.reading}
      />
      {limits !== null && answer?.result === 'pass' && !fieldError && (
        <IconText icon={Check} color="success" text={`Pass. Allowed: ${limits}`} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  reading: { fontFamily: fonts.semibold, fontSize: 20 },
});
