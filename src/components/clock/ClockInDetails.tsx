import type { ReactElement } from 'react';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { findShiftForClockIn } from '../../database/queries/attendance';
import {
  describeShiftTiming,
  formatDistance,
  formatShiftDayAndHours,
} from '../../domain/clockText';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWaitingHandovers } from '../../hooks/handover/useWaitingHandovers';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { capitalize } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

/** The site, the shift and the handover that go with a clock-in now. */
export function ClockInDetails(): ReactElement {
  const { site, member } = useWorkspace();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const shift = useLiveQuery(findShiftForClockIn, member.userId, site.id, now.toISOString());
  const { getName } = useMembers();
  const [handover] = useWaitingHandovers(site.id);
  return (
    <ListGroup>
      <ListRow
        icon={MapPin}
        title={site.name}
        subtitle={`Zone radius ${formatDistance(site.radiusM)}`}
      />
      {shift && (
        <ListRow
          icon={Calendar}
          title={capitalize(formatShiftDayAndHours(shift, timeFormat))}
          subtitle={describeShiftTiming(shift, now)}
        />
      )}
      {shift === null && (
        <ListRow
          icon={Calendar}
          tone="neutral"
          title="No shift planned now"
          subtitle="Your hours are still recorded"
        />
      )}
      {handover && (
        <ListRow
          icon={Repeat}
          tone="warning"
          title="Handover waiting"
          subtitle={`From ${getName(handover.fromUserId)}, shown after you clock in`}
        />
      )}
    </ListGroup>
  );
}
