import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Check } from 'react-native-feather/icons/Check';
import { useTextScale } from '../../hooks/app/useTextScale';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconSource;
  /** Shares the width of its row, so that more chips fit on one line. */
  fill?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon = selected ? Check : undefined,
  fill = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const textScale = useTextScale();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { gap: spacing.xs * textScale },
        fill && styles.fill,
        selected && styles.selected,
      ]}
    >
      {icon && <Icon source={icon} size={16 * textScale} color={color} />}
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minHeight: sizes.touchTarget,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    fill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
    selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
    label: { flexShrink: 1 },
  }),
);
