import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ALL_WEEKDAYS } from '../../domain/templateForm';
import { radius, sizes, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { toggleValue } from '../../utils/arrays';
import { Field, type FocusableFieldProps } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { getShortWeekdayName, getWeekdayName } from './templateText';

interface WeekdaysFieldProps extends Pick<FocusableFieldProps, 'error' | 'ref'> {
  values: number[];
  onChange: (values: number[]) => void;
}

const GAP = 3;
const MIN_SINGLE_ROW_WINDOW_WIDTH = 7 * sizes.touchTarget + 6 * GAP + 2 * spacing.lg;

export function WeekdaysField({
  values,
  onChange,
  ...fieldProps
}: WeekdaysFieldProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_ROW_WINDOW_WIDTH;
  return (
    <Field label="Days" {...fieldProps}>
      <Row gap="none" wrap style={styles.days}>
        {ALL_WEEKDAYS.map(weekday => {
          const isSelected = values.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={getWeekdayName(weekday)}
              aria-checked={isSelected}
              onPress={() => onChange(toggleValue(values, weekday))}
              style={[
                styles.day,
                isNarrow && styles.quarterWidth,
                isSelected && styles.selectedDay,
              ]}
            >
              <Typography
                variant={isSelected ? 'bodyStrong' : 'label'}
                color={isSelected ? 'onPrimary' : 'textMuted'}
              >
                {getShortWeekdayName(weekday)}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    days: { gap: GAP },
    day: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      maxWidth: 80,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    quarterWidth: { flexGrow: 0, width: '24%', maxWidth: '24%' },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
