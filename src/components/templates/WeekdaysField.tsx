import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ALL_WEEKDAYS } from '../../domain/templateForm';
import { radius, sizes } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { toggleValue } from '../../utils/arrays';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { getShortWeekdayName, getWeekdayName } from './templateText';

interface WeekdaysFieldProps {
  values: number[];
  error?: string;
  onChange: (values: number[]) => void;
}

export function WeekdaysField({ values, error, onChange }: WeekdaysFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Days" error={error}>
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
              style={[styles.day, isSelected && styles.selectedDay]}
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
    // With this gap and minWidth, the seven days fit one row of a 360 pt phone.
    days: { gap: 3 },
    day: {
      flexGrow: 1,
      minWidth: 44,
      maxWidth: 80,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
