import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { Minus } from 'react-native-feather/icons/Minus';
import { X } from 'react-native-feather/icons/X';
import { RESULT_LABELS } from '../../domain/answerFormat';
import type { ResponseResult } from '../../domain/grading';
import { useRunWriter } from '../../hooks/runs/useRunWriter';
import { saveAnswer } from '../../services/responses';
import { type Tone, TONE_COLORS } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { Field } from '../ui/Field';
import { Icon, type IconSource } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import type { AnswerProps } from './answerProps';

interface Option {
  result: ResponseResult;
  value: boolean | null;
  tone: Tone;
  icon: IconSource;
}

const OPTIONS: Option[] = [
  { result: 'pass', value: true, tone: 'success', icon: Check },
  { result: 'fail', value: false, tone: 'danger', icon: X },
  { result: 'na', value: null, tone: 'neutral', icon: Minus },
];

export function PassFailAnswer({ target, answer, error }: AnswerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const write = useRunWriter();

  function selectOption({ result, value }: Option): void {
    Keyboard.dismiss();
    void selectionAsync();
    void write(context => saveAnswer(context, target, { value, notApplicable: result === 'na' }));
  }

  return (
    <Field label={target.item.label} hideLabel error={error}>
      <Row role="radiogroup" aria-label="Result" align="stretch">
        {OPTIONS.map(option => {
          const isSelected = answer?.result === option.result;
          const { foreground, background } = TONE_COLORS[option.tone];
          return (
            <Touchable
              key={option.result}
              role="radio"
              aria-label={RESULT_LABELS[option.result]}
              aria-checked={isSelected}
              accessibilityHint={target.item.label}
              onPress={() => selectOption(option)}
              style={[
                styles.option,
                isSelected && {
                  borderColor: colors[foreground],
                  backgroundColor: colors[background],
                },
              ]}
            >
              {isSelected && <Icon source={option.icon} size={18} color={foreground} />}
              <Typography
                variant="rowTitle"
                color={isSelected ? foreground : 'textMuted'}
                maxFontSizeMultiplier={1.4}
              >
                {RESULT_LABELS[option.result]}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    option: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
  }),
);
