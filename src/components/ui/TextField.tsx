import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { Eye } from 'react-native-feather/icons/Eye';
import { EyeOff } from 'react-native-feather/icons/EyeOff';
import { sizes, spacing } from '../../styles/metrics';
import { createThemedStyles, useColors } from '../../styles/theme';
import { fonts, MAX_FONT_SCALE } from '../../styles/typography';
import { Field, type FieldProps, useFieldBoxStyles } from './Field';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './Sheet';

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconSource;
  /** Content at the end of the box, such as a unit or an `IconButton`. */
  trailing?: ReactNode;
  /** Outlines the box in red where a surrounding `Field` shows the error. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

// Once revealed, a password is plain text that the keyboard would capitalise and correct.
const PASSWORD_PROPS: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  icon,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const Input = useContext(InsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          invalid && boxStyles.invalid,
          inputProps.readOnly && boxStyles.disabled,
        ]}
      >
        {icon && <Icon source={icon} color="textMuted" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && PASSWORD_PROPS)}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide password' : 'Show password'}
              color="textMuted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // No lineHeight: on iOS it shifts the text of a single-line input downwards.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.field - 2,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.text,
    },
    multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: 'top' },
    revealButton: { marginHorizontal: -spacing.md },
  }),
);
