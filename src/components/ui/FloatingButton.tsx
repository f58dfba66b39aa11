import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Plus } from 'react-native-feather/icons/Plus';
import { fixedColors } from '../../styles/colors';
import { radius, sizes, spacing } from '../../styles/metrics';
import { Button } from './Button';

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.lg;

/** The primary action of a tab screen. Other screens pin theirs in `Screen`'s footer. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  return <Button label={label} icon={Plus} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: `0 4px 12px ${fixedColors.shadow}`,
  },
});
