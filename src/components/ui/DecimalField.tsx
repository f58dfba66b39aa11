import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/metrics';
import { Field, useFieldBoxStyles } from './Field';
import { Row } from './Layout';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface DecimalFieldProps extends Omit<TextFieldProps, 'trailing'> {
  /** The text as typed. Read it with `parseDecimal`. */
  value: string;
  onChangeText: (text: string) => void;
  unit?: string | null;
}

const MAX_TEXT_LENGTH = 16;

function toggleSign(text: string): string {
  const trimmedText = text.trim();
  return /^[-\u2212]/.test(trimmedText)
    ? trimmedText.slice(1)
    : `-${trimmedText.replace(/^\+/, '')}`;
}

/** A number input with a sign button, because decimal keypads have no minus key. */
export function DecimalField({
  label,
  hideLabel,
  hint,
  error,
  unit,
  ...inputProps
}: DecimalFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <Row align="stretch">
        <Touchable
          aria-label={`Change sign of ${label}`}
          disabled={inputProps.readOnly}
          onPress={() => inputProps.onChangeText(toggleSign(inputProps.value))}
          style={[boxStyles.box, styles.signButton]}
        >
          <Typography variant="heading" color="textMuted" maxFontSizeMultiplier={1.4}>
            ±
          </Typography>
        </Touchable>
        <View style={styles.input}>
          <TextField
            label={label}
            hideLabel
            invalid={Boolean(error)}
            inputMode="decimal"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            trailing={
              unit ? (
                <Typography variant="input" color="textMuted" numberOfLines={1} style={styles.unit}>
                  {unit}
                </Typography>
              ) : null
            }
            {...inputProps}
          />
        </View>
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  signButton: { width: sizes.field, justifyContent: 'center', paddingHorizontal: 0 },
  input: { flex: 1 },
  unit: { maxWidth: '45%' },
});
