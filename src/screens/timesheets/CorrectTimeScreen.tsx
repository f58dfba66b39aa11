import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Clock } from 'react-native-feather/icons/Clock';
import { CorrectionTimeFields } from '../../components/review/CorrectionTimeFields';
import { SessionSummaryCard } from '../../components/review/SessionSummaryCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { FormTextField } from '../../components/ui/FormTextField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import {
  createCorrectionSchema,
  createCorrectionValues,
  getCorrectedTimes,
  getEndError,
} from '../../domain/correctionForm';
import { formatMinutes, getElapsedMinutes } from '../../domain/timeReview';
import { useAction } from '../../hooks/app/useAction';
import { useDraftGuard } from '../../hooks/app/useDraftGuard';
import { useFormChanges } from '../../hooks/app/useFormChanges';
import { useNow } from '../../hooks/app/useNow';
import { useMembers } from '../../hooks/sites/useMembers';
import { useRecordSite } from '../../hooks/sites/useRecordSite';
import { useSaveReview } from '../../hooks/timesheets/useSaveReview';
import type { ScreenProps } from '../../types/navigation';

export function CorrectTimeScreen({ navigation, route }: ScreenProps<'CorrectTime'>): ReactElement {
  const { workSession } = route.params;
  const now = useNow();
  const { timeZone } = useRecordSite(workSession.clockIn.siteId, workSession.clockIn.deviceTime);
  const personName = useMembers().getName(workSession.clockIn.userId);
  const saveReview = useSaveReview(workSession);
  const defaultValues = createCorrectionValues(workSession, timeZone);
  const form = useForm({
    resolver: zodResolver(createCorrectionSchema(workSession, timeZone, now)),
    defaultValues,
  });
  const { control, handleSubmit, trigger } = form;
  const guard = useDraftGuard('timeCorrection', workSession.clockIn.id, useFormChanges(form));
  const values = { ...defaultValues, ...useWatch({ control }) };
  const times = getCorrectedTimes(values, workSession, timeZone);

  const save = useAction(() =>
    handleSubmit(async ({ reason }) => {
      if (times.end) {
        await saveReview({ correctedStart: times.start, correctedEnd: times.end, reason });
        guard.allowLeave();
        // Skips the screen of the work session, which holds the times from before the correction.
        navigation.pop(2);
      }
    })(),
  );

  function validateEnd(): void {
    if (values.endTime !== null) {
      void trigger('endTime');
    }
  }

  return (
    <Screen
      header={<ScreenHeader title="Correct times" leading="close" />}
      footer={<Button label="Save correction" loading={save.isRunning} onPress={save.run} />}
    >
      <SessionSummaryCard workSession={workSession} />
      <CorrectionTimeFields
        control={control}
        boundary="start"
        initialTime={values.startTime}
        onChanged={validateEnd}
      />
      <CorrectionTimeFields
        control={control}
        boundary="end"
        initialTime={values.startTime}
        onChanged={validateEnd}
      />
      {times.end && !getEndError(times, now) && (
        <Banner
          tone="primary"
          icon={Clock}
          message={`That makes this shift ${formatMinutes(getElapsedMinutes(times.start, times.end))}.`}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="For example, confirmed with the closing team"
        hint={`${personName} can read this. The recorded times are kept.`}
        multiline
        maxLength={MAX_PARAGRAPH_LENGTH}
      />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
