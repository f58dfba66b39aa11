import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import { LogOut } from 'react-native-feather/icons/LogOut';
import type { OpenWorkSession } from '../../database/queries/attendance';
import { describeClockLocation, formatClockInTime, formatShiftHours } from '../../domain/clockText';
import { formatDuration } from '../../domain/timeFormat';
import { getElapsedMs, isClockOutMissed } from '../../domain/workSession';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { joinDetails } from '../../utils/text';
import { ReportIncidentButton } from './ReportIncidentButton';
import { ShiftCardButton } from './ShiftCardButton';
import { ShiftCardFrame } from './ShiftCardFrame';

interface OnShiftCardProps {
  workSession: OpenWorkSession;
}

export function OnShiftCard({
  workSession: { clockIn, site, shift },
}: OnShiftCardProps): ReactElement {
  const navigation = useNavigation();
  const activeSite = useWorkspace().site;
  const now = useNow();
  const timeFormat = useTimeFormat(site.timezone);
  const clockInTime = formatClockInTime(clockIn.deviceTime, now, site.timezone, timeFormat);
  const caption = joinDetails(
    site.id !== activeSite.id && `At ${site.name}`,
    shift && `Shift ${formatShiftHours(shift, timeFormat)}`,
  );
  const openClockOut = (): void => navigation.navigate('ClockOut');

  if (isClockOutMissed(clockIn, now)) {
    return (
      <ShiftCardFrame
        status="missed"
        caption={caption}
        headline="Did you forget to clock out?"
        detail={`You clocked in ${clockInTime}. Tell us when you left, then you can clock in again.`}
      >
        <ShiftCardButton label="Enter when I left" icon={Clock} onPress={openClockOut} />
        <ReportIncidentButton siteId={activeSite.id} />
      </ShiftCardFrame>
    );
  }
  return (
    <ShiftCardFrame
      status="on"
      caption={caption}
      headline={formatDuration(getElapsedMs(clockIn, now))}
      detail={`Clocked in ${clockInTime}, ${describeClockLocation(clockIn)}`}
    >
      <ShiftCardButton label="Clock out" icon={LogOut} onPress={openClockOut} />
      <ReportIncidentButton siteId={site.id} />
    </ShiftCardFrame>
  );
}
