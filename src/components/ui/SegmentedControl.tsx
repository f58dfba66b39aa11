import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  /** The name that a screen reader speaks for the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.fill, isSelected && styles.selectedFill]}>
              <Typography
                variant={isSelected ? 'bodyStrong' : 'label'}
                color={isSelected ? 'onPrimary' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingVertical: spacing.xs,
      paddingHorizontal: 2,
    },
    fill: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: spacing.sm },
    selectedFill: { backgroundColor: colors.primary },
  }),
);
