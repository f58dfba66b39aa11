import { type ReactElement, useRef, useState } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import type { OpenWorkSession } from '../../database/queries/attendance';
import { getSiteDate, getSiteInstant, getSiteTimeOfDay } from '../../domain/siteTime';
import { formatDuration } from '../../domain/timeFormat';
import { getElapsedMs } from '../../domain/workSession';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { HandoverForm } from '../../hooks/clock/useHandoverForm';
import { UnfinishedChecklistsBanner } from '../handover/UnfinishedChecklistsBanner';
import { Banner } from '../ui/Banner';
import { DateTimeField } from '../ui/DateTimeField';
import type { FieldHandle } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { Section } from '../ui/Section';
import { ClockOutLayout } from './ClockOutLayout';
import { HandoverFields } from './HandoverFields';

interface MissedClockOutFormProps {
  workSession: OpenWorkSession;
  handover: HandoverForm;
}

function getStatedTimeError(statedTime: Date | null, start: Date, now: Date): string | undefined {
  if (!statedTime) {
    return 'Choose the time you left';
  }
  if (statedTime < start) {
    return 'Choose a time after you clocked in';
  }
  return statedTime > now ? 'Choose a time that has already passed' : undefined;
}

/** Asks when the user really left. It reads no location, since they have left. */
export function MissedClockOutForm({
  workSession: { clockIn, site, shift },
  handover,
}: MissedClockOutFormProps): ReactElement {
  const now = useNow();
  const timeFormat = useTimeFormat(site.timezone);
  const suggestedTime = new Date(shift?.scheduledEnd ?? clockIn.deviceTime);
  const [date, setDate] = useState(getSiteDate(suggestedTime, site.timezone));
  const [timeOfDay, setTimeOfDay] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const timeRef = useRef<FieldHandle>(null);

  const statedTime = timeOfDay ? getSiteInstant(date, timeOfDay, site.timezone) : null;
  const error = getStatedTimeError(statedTime, new Date(clockIn.deviceTime), now);
  const duration = statedTime && formatDuration(getElapsedMs(clockIn, statedTime));

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (statedTime && !error) {
      void handover.submit.run({ statedTime });
    } else {
      timeRef.current?.focus();
    }
  }

  return (
    <ClockOutLayout site={site} isSubmitting={handover.submit.isRunning} onSubmit={handleSubmit}>
      <Banner
        tone="warning"
        icon={AlertTriangle}
        title={`You clocked in ${timeFormat.formatDayAndTime(clockIn.deviceTime)}.`}
        message="That is over 16 hours ago, so your supervisor will review this shift."
      />
      <Section title="When did you leave?">
        <FieldRow>
          <DateTimeField
            label="Date"
            mode="date"
            value={date}
            initialValue={date}
            onChange={setDate}
          />
          <DateTimeField
            ref={timeRef}
            label="Time"
            mode="time"
            value={timeOfDay}
            initialValue={getSiteTimeOfDay(suggestedTime, site.timezone)}
            onChange={setTimeOfDay}
            hint={duration ? `That makes this shift ${duration}` : undefined}
            error={isSubmitted || statedTime ? error : undefined}
          />
        </FieldRow>
      </Section>
      <UnfinishedChecklistsBanner />
      <HandoverFields form={handover} />
    </ClockOutLayout>
  );
}
