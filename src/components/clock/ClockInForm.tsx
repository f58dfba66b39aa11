import type { ReactElement } from 'react';
import { useNow } from '../../hooks/app/useNow';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useClockInForm } from '../../hooks/clock/useClockInForm';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Button } from '../ui/Button';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ClockInDetails } from './ClockInDetails';
import { LocationAccessNotice } from './LocationAccessNotice';
import { ReasonField } from './ReasonField';
import { ZoneCard } from './ZoneCard';

interface ClockInFormProps {
  timeEntryId: string;
}

export function ClockInForm({ timeEntryId }: ClockInFormProps): ReactElement {
  const { site } = useWorkspace();
  const currentTime = useTimeFormat().formatTime(useNow());
  const { location, submit, canSubmit, ...form } = useClockInForm(timeEntryId);

  const submitButton = (
    <Button
      label={canSubmit ? `Clock in at ${currentTime}` : 'Clock in'}
      arrow
      disabled={!canSubmit}
      loading={submit.isRunning}
      onPress={submit.run}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Clock in" />}
      footer={location.accessIssue ? null : submitButton}
    >
      {location.accessIssue ? (
        <LocationAccessNotice
          location={location}
          purpose={`Clocking in checks that you are at ${site.name}.`}
        />
      ) : (
        <>
          <ZoneCard radiusM={site.radiusM} location={location} />
          {form.isReasonVisible ? (
            <ReasonField
              direction="in"
              hasFix={location.status !== 'no_fix'}
              value={form.reason}
              onChange={form.setReason}
            />
          ) : (
            <ClockInDetails />
          )}
        </>
      )}
      <DiscardChangesSheet guard={form.leaveGuard} />
    </Screen>
  );
}
