import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { OpenWorkSession } from '../../database/queries/attendance';
import type { HandoverForm } from '../../hooks/clock/useHandoverForm';
import { useSiteLocation } from '../../hooks/clock/useSiteLocation';
import { UnfinishedChecklistsBanner } from '../handover/UnfinishedChecklistsBanner';
import { ClockOutLayout } from './ClockOutLayout';
import { HandoverFields } from './HandoverFields';
import { LocationBadge } from './LocationBadge';
import { ReasonField } from './ReasonField';
import { WorkSessionMetrics } from './WorkSessionMetrics';

interface ClockOutFormProps {
  workSession: OpenWorkSession;
  handover: HandoverForm;
}

/** Clocks out now. With a reason, neither a missing fix nor a search in progress blocks that. */
export function ClockOutForm({ workSession, handover }: ClockOutFormProps): ReactElement {
  const location = useSiteLocation(workSession.site);
  const [reason, setReason] = useState('');
  const [refusalCount, setRefusalCount] = useState(0);
  const reasonRef = useRef<TextInput>(null);

  const isInside = location.geofence?.insideFence === true;
  const isReasonMissing = !isInside && reason.trim() === '';
  const isReasonVisible =
    !isInside && (location.isReasonRequired || reason !== '' || refusalCount > 0);

  useEffect(() => {
    if (refusalCount > 0) {
      reasonRef.current?.focus();
    }
  }, [refusalCount]);

  function handleSubmit(): void {
    if (isReasonMissing) {
      setRefusalCount(refusalCount + 1);
    }
    const departure = { locationFix: location.locationFix, reason };
    void handover.submit.run(isReasonMissing ? null : departure);
  }

  return (
    <ClockOutLayout
      site={workSession.site}
      isSubmitting={handover.submit.isRunning}
      onSubmit={handleSubmit}
    >
      <WorkSessionMetrics clockIn={workSession.clockIn} />
      <UnfinishedChecklistsBanner />
      <HandoverFields form={handover} />
      <LocationBadge location={location} />
      {isReasonVisible && (
        <ReasonField
          ref={reasonRef}
          direction="out"
          hasFix={location.status === 'fixed'}
          value={reason}
          onChange={setReason}
          error={isReasonMissing && refusalCount > 0 ? 'Choose or write a reason' : undefined}
        />
      )}
    </ClockOutLayout>
  );
}
