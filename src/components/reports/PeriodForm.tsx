import { type ReactElement, useState } from 'react';
import { MAX_REPORT_DAY_COUNT } from '../../config/limits';
import { findPeriodError, type Period } from '../../domain/period';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { RecentPeriodChips } from './RecentPeriodChips';

interface PeriodFormProps {
  initialPeriod: Period;
  today: string;
  onSubmit: (period: Period) => void;
}

const PRESET_DAY_COUNTS = [7, 14, 30, 90];

export function PeriodForm({ initialPeriod, today, onSubmit }: PeriodFormProps): ReactElement {
  const [period, setPeriod] = useState(initialPeriod);
  const error = findPeriodError(period, MAX_REPORT_DAY_COUNT);
  return (
    <>
      <RecentPeriodChips
        dayCounts={PRESET_DAY_COUNTS}
        today={today}
        value={period}
        onChange={onSubmit}
      />
      <DateTimeField
        label="First day"
        mode="date"
        value={period.fromDate}
        initialValue={today}
        onChange={fromDate => setPeriod({ ...period, fromDate })}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        value={period.toDate}
        initialValue={today}
        hint={`A report covers up to ${MAX_REPORT_DAY_COUNT} days.`}
        error={error}
        onChange={toDate => setPeriod({ ...period, toDate })}
      />
      <Button label="Show report" disabled={Boolean(error)} onPress={() => onSubmit(period)} />
    </>
  );
}
