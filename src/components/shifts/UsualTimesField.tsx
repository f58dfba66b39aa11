import type { ReactElement } from 'react';
import { DAYS_PER_WEEK, rankShiftTimes, type ShiftTimes } from '../../domain/shiftPlan';
import { addDaysToDate } from '../../domain/siteTime';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useActiveSiteShifts } from '../../hooks/shifts/useActiveSiteShifts';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';

interface UsualTimesFieldProps {
  date: string;
  value: ShiftTimes;
  onChange: (times: ShiftTimes) => void;
}

const MAX_OPTION_COUNT = 4;
const SEARCH_RADIUS_DAYS = 2 * DAYS_PER_WEEK;

/** Offers the times that the site's shifts around `date` use most. One tap sets start and end. */
export function UsualTimesField({
  date,
  value,
  onChange,
}: UsualTimesFieldProps): ReactElement | null {
  const { site } = useWorkspace();
  const { formatTimeOfDay } = useTimeFormat();
  const shifts = useActiveSiteShifts(
    addDaysToDate(date, -SEARCH_RADIUS_DAYS),
    2 * SEARCH_RADIUS_DAYS,
  );
  const options = rankShiftTimes(shifts, site.timezone).slice(0, MAX_OPTION_COUNT);
  if (options.length === 0) {
    return null;
  }
  return (
    <Field label="Usual times">
      <Row wrap role="radiogroup" aria-label="Usual times">
        {options.map(({ startTime, endTime }) => (
          <Chip
            key={`${startTime} ${endTime}`}
            role="radio"
            label={`${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`}
            selected={startTime === value.startTime && endTime === value.endTime}
            onPress={() => onChange({ startTime, endTime })}
          />
        ))}
      </Row>
    </Field>
  );
}
