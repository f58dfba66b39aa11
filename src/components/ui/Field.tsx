import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { ScrollToFieldContext } from './FormScrollView';
import { IconText } from './IconText';
import { Column } from './Layout';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  /** Hides the label from sight where a heading already names the field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** What react-hook-form calls on the first invalid field, for a control that is no text input. */
export interface FieldHandle {
  /** Scrolls the field into view, and has the screen reader repeat its error. */
  focus: () => void;
}

export interface FocusableFieldProps extends FieldProps {
  ref?: Ref<FieldHandle>;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  ref,
  children,
}: FocusableFieldProps & { children: ReactNode }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  useAnnouncement(error);
  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) {
        void scrollToField?.(viewRef.current);
      }
      if (error) {
        AccessibilityInfo.announceForAccessibility(error);
      }
    },
  }));

  return (
    <Column ref={viewRef} gap="sm">
      {!hideLabel && <Typography variant="label">{label}</Typography>}
      {children}
      {error ? (
        <View role="alert">
          <IconText icon={AlertCircle} text={error} color="danger" />
        </View>
      ) : null}
      {hint && !error ? (
        <Typography variant="detail" color="textMuted">
          {hint}
        </Typography>
      ) : null}
    </Column>
  );
}

/** The outlined box that text fields and pickers share. */
export const useFieldBoxStyles = createThemedStyles(colors =>
  StyleSheet.create({
    box: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
    disabled: { backgroundColor: colors.neutralTint },
  }),
);
