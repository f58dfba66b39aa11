import type { ReactElement } from 'react';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { getSiteDate } from '../../domain/siteTime';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { UpcomingShift } from '../../hooks/shifts/useUpcomingShifts';
import { capitalize, joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { describeShiftHours } from './shiftText';

interface UpcomingShiftRowProps extends UpcomingShift {
  /** Marks the shift of a tapped notification. */
  isUpdated?: boolean;
}

export function UpcomingShiftRow({ shift, site, isUpdated }: UpcomingShiftRowProps): ReactElement {
  const timeFormat = useTimeFormat(site.timezone);
  const date = getSiteDate(new Date(shift.scheduledStart), site.timezone);
  return (
    <ListRow
      icon={Calendar}
      tone={shift.cancelled ? 'neutral' : 'primary'}
      title={capitalize(timeFormat.formatDay(date))}
      titleColor={shift.cancelled ? 'textMuted' : 'text'}
      subtitle={joinDetails(describeShiftHours(shift, site.timezone, timeFormat), site.name)}
      accessory={
        shift.cancelled ? (
          <Badge label="Cancelled" tone="danger" />
        ) : (
          isUpdated && <Badge label="Updated" tone="warning" />
        )
      }
    />
  );
}
