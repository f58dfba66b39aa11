import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import { spacing } from '../../styles/metrics';
import { Field, type FocusableFieldProps, useFieldBoxStyles } from './Field';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface PickerFieldProps extends FocusableFieldProps {
  /** The chosen value in the user's words. Empty shows the placeholder. */
  valueText?: string;
  placeholder?: string;
  icon?: IconSource;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  disabled = false,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const boxStyles = useFieldBoxStyles();
  const text = valueText || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[
          boxStyles.box,
          styles.box,
          Boolean(fieldProps.error) && boxStyles.invalid,
          disabled && boxStyles.disabled,
        ]}
      >
        {icon && <Icon source={icon} color="textMuted" />}
        <Typography variant="input" color={valueText ? 'text' : 'textMuted'} style={styles.value}>
          {text}
        </Typography>
        {!disabled && <Icon source={ChevronDown} color="textMuted" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The chevron sits close, so that a date fits on one line in half of a row.
  box: { paddingRight: spacing.md },
  value: { flex: 1, minWidth: 0, marginRight: -spacing.sm, paddingVertical: spacing.md },
});
