import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LogIn } from 'react-native-feather/icons/LogIn';
import { describeShiftTiming, formatShiftHours } from '../../domain/clockText';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useNextShift } from '../../hooks/home/useNextShift';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { DAY_MS } from '../../utils/durations';
import { capitalize } from '../../utils/text';
import { ReportIncidentButton } from './ReportIncidentButton';
import { ShiftCardButton } from './ShiftCardButton';
import { ShiftCardFrame } from './ShiftCardFrame';

const COUNTDOWN_LIMIT_MS = DAY_MS;

export function OffShiftCard(): ReactElement {
  const navigation = useNavigation();
  const { site } = useWorkspace();
  const now = useNow();
  const timeFormat = useTimeFormat();
  const shift = useNextShift();

  let headline = 'Ready to start?';
  let detail = `Clock in when you arrive at ${site.name}`;
  if (shift) {
    const showsCountdown = Date.parse(shift.scheduledStart) - now.getTime() < COUNTDOWN_LIMIT_MS;
    const hours = formatShiftHours(shift, timeFormat);
    // 12-hour times, which contain a space, do not fit beside the day.
    const separator = hours.includes(' ') ? '\n' : ' ';
    headline = capitalize(timeFormat.formatDayOf(shift.scheduledStart)) + separator + hours;
    detail = showsCountdown ? describeShiftTiming(shift, now) : `Your next shift at ${site.name}`;
  }
  return (
    <ShiftCardFrame status="off" headline={headline} detail={detail}>
      <ShiftCardButton
        label="Clock in"
        icon={LogIn}
        onPress={() => navigation.navigate('ClockIn')}
      />
      <ReportIncidentButton siteId={site.id} />
    </ShiftCardFrame>
  );
}
