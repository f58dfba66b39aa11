import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { clockIn } from '../../services/timeEntries';
import { type Action, useAction } from '../app/useAction';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWaitingHandovers } from '../handover/useWaitingHandovers';
import { useWorkspace } from '../sites/useWorkspace';
import { useReportedClockIn } from './useOpenWorkSession';
import { type SiteLocation, useSiteLocation } from './useSiteLocation';

export interface ClockInFormState {
  location: SiteLocation;
  reason: string;
  setReason: (reason: string) => void;
  isReasonVisible: boolean;
  canSubmit: boolean;
  submit: Action<[]>;
  leaveGuard: LeaveGuard;
}

/** Clocks in at the active site, as the time entry `id`, then shows the waiting handovers. */
export function useClockInForm(id: string): ClockInFormState {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const { showSuccess } = useToast();
  const reportedClockIn = useReportedClockIn();
  const location = useSiteLocation(site);
  const handoverIds = useWaitingHandovers(site.id).map(handover => handover.id);
  const [reason, setReason] = useState('');

  const hasReason = reason.trim() !== '';
  const isInside = location.geofence?.insideFence === true;
  // A reason stays on screen while an expired fix is being replaced.
  const isReasonVisible = location.isReasonRequired || (hasReason && !isInside);
  const hasSearchResult = location.status === 'fixed' || location.status === 'no_fix';
  const leaveGuard = useLeaveGuard(isReasonVisible && hasReason);

  const submit = useAction(async () => {
    const { locationFix } = location;
    await clockIn(context, { id, site, locationFix, reason, reportedClockIn });
    showSuccess(`Clocked in at ${site.name}`);
    leaveGuard.allowLeave();
    if (handoverIds.length > 0) {
      navigation.dispatch(StackActions.replace('WaitingHandovers', { handoverIds }));
    } else {
      navigation.goBack();
    }
  });

  const canSubmit = hasSearchResult && (isInside || hasReason);
  return { location, reason, setReason, isReasonVisible, canSubmit, submit, leaveGuard };
}
