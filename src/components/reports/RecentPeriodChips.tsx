import type { ReactElement } from 'react';
import { countPeriodDays, createRecentPeriod, type Period } from '../../domain/period';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';

interface RecentPeriodChipsProps {
  dayCounts: number[];
  today: string;
  value: Period;
  onChange: (period: Period) => void;
}

/** Offers periods that end today. */
export function RecentPeriodChips({
  dayCounts,
  today,
  value,
  onChange,
}: RecentPeriodChipsProps): ReactElement {
  return (
    <Row wrap role="radiogroup" aria-label="Recent days">
      {dayCounts.map(dayCount => (
        <Chip
          key={dayCount}
          role="radio"
          fill
          label={`${dayCount} days`}
          selected={value.toDate === today && countPeriodDays(value) === dayCount}
          onPress={() => onChange(createRecentPeriod(today, dayCount))}
        />
      ))}
    </Row>
  );
}
