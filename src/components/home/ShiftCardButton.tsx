import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon, type IconSource } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';

interface ShiftCardButtonProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  /** Draws an outline, for the card's second action. */
  secondary?: boolean;
}

export function ShiftCardButton({
  label,
  icon,
  onPress,
  secondary = false,
}: ShiftCardButtonProps): ReactElement {
  const styles = useStyles();
  const color = secondary ? 'onShiftCard' : 'shiftCard';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, !secondary && styles.filled]}
    >
      <Icon source={icon} size={18} color={color} />
      <Typography variant="button" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.onShiftCard,
    },
    filled: { backgroundColor: colors.onShiftCard },
    label: { flexShrink: 1 },
  }),
);
