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
}

export function ShiftCardButton({ label, icon, onPress }: ShiftCardButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon source={icon} size={18} color="shiftCard" />
      <Typography variant="button" color="shiftCard" style={styles.label}>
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
      backgroundColor: colors.onShiftCard,
    },
    label: { flexShrink: 1 },
  }),
);
