import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Clock } from 'react-native-feather/icons/Clock';
import type { OpenWorkSession } from '../../database/queries/attendance';
import { formatClockInTime } from '../../domain/clockText';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface AlreadyOnShiftProps {
  workSession: OpenWorkSession;
}

export function AlreadyOnShift({ workSession }: AlreadyOnShiftProps): ReactElement {
  const navigation = useNavigation();
  const activeSite = useWorkspace().site;
  const { site, clockIn } = workSession;
  const now = useNow();
  const timeFormat = useTimeFormat(site.timezone);
  const clockInTime = formatClockInTime(clockIn.deviceTime, now, site.timezone, timeFormat);
  const nextStep = site.id === activeSite.id ? 'again' : `at ${activeSite.name}`;
  return (
    <EmptyState
      icon={Clock}
      title={`You are already on shift at ${site.name}`}
      message={`You clocked in ${clockInTime}. Clock out before you clock in ${nextStep}.`}
    >
      <Button
        label="Clock out"
        arrow
        onPress={() => navigation.dispatch(StackActions.replace('ClockOut'))}
      />
    </EmptyState>
  );
}
