import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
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

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <Column gap="sm">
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
