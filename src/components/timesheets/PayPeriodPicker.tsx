import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { stepPeriod } from '../../domain/payPeriod';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { PayPeriodSelection } from '../../hooks/timesheets/usePayPeriod';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldRow } from '../ui/FieldRow';
import { Column } from '../ui/Layout';
import { PeriodStepper } from '../ui/PeriodStepper';
import { SegmentedControl } from '../ui/SegmentedControl';

interface PayPeriodPickerProps {
  selection: PayPeriodSelection;
}

const KIND_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Custom' },
] as const;

export function PayPeriodPicker({ selection }: PayPeriodPickerProps): ReactElement {
  const { kind, period, error, hasNext, setKind, setPeriod } = selection;
  const { formatDate } = useTimeFormat();
  return (
    <Column>
      <SegmentedControl label="Period" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {kind === 'custom' ? (
        <FieldRow>
          <DateTimeField
            label="First day"
            mode="date"
            value={period.fromDate}
            initialValue={period.fromDate}
            onChange={fromDate => setPeriod({ ...period, fromDate })}
          />
          <DateTimeField
            label="Last day"
            mode="date"
            value={period.toDate}
            initialValue={period.toDate}
            onChange={toDate => setPeriod({ ...period, toDate })}
            error={error}
          />
        </FieldRow>
      ) : (
        <PeriodStepper
          unit={kind}
          title={
            kind === 'month'
              ? format(parseISO(period.fromDate), 'MMMM yyyy')
              : `${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`
          }
          hasNext={hasNext}
          onStep={direction => setPeriod(stepPeriod(period, kind, direction))}
        />
      )}
    </Column>
  );
}
