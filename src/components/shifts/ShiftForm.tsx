import { type ReactElement, useRef, useState } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Clock } from 'react-native-feather/icons/Clock';
import { Moon } from 'react-native-feather/icons/Moon';
import { RotateCcw } from 'react-native-feather/icons/RotateCcw';
import { Slash } from 'react-native-feather/icons/Slash';
import { User } from 'react-native-feather/icons/User';
import type { Shift } from '../../database/schema/attendance';
import { formatShiftDayAndHours } from '../../domain/clockText';
import { isOvernight } from '../../domain/shiftPlan';
import { formatDuration } from '../../domain/timeFormat';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useShiftForm } from '../../hooks/shifts/useShiftForm';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { AssigneeSheet, UNASSIGNED_LABEL } from '../tasks/AssigneeSheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { DateTimeField } from '../ui/DateTimeField';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import type { FieldHandle } from '../ui/Field';
import { FieldRow } from '../ui/FieldRow';
import { PickerField } from '../ui/PickerField';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { UsualTimesField } from './UsualTimesField';

interface ShiftFormProps {
  /** Without one, the form creates a shift on `date`. */
  shift?: Shift;
  date: string;
}

function OverlapWarning({ shift }: { shift: Shift }): ReactElement {
  const site = useWorkspace().sites.find(({ id }) => id === shift.siteId);
  const hours = formatShiftDayAndHours(shift, useTimeFormat(site?.timezone));
  const name = useMembers().getName(shift.userId);
  return (
    <Banner
      tone="warning"
      icon={AlertTriangle}
      title="This overlaps another shift."
      message={`${name} is already at ${site?.name} ${hours}. You can still save it.`}
    />
  );
}

export function ShiftForm({ shift, date }: ShiftFormProps): ReactElement {
  const { site, member } = useWorkspace();
  const { getName } = useMembers();
  const [openSheet, setOpenSheet] = useState<'person' | 'cancel' | null>(null);
  const endTimeRef = useRef<FieldHandle>(null);
  const form = useShiftForm(shift, date, () => endTimeRef.current?.focus());
  const { values, changeValues, setCancelled } = form;
  const disabled = shift?.cancelled ?? false;
  const closeSheet = (): void => setOpenSheet(null);

  const footer = disabled ? (
    <Button
      label="Restore shift"
      icon={RotateCcw}
      loading={setCancelled.isRunning}
      onPress={() => setCancelled.run(false)}
    />
  ) : (
    <Button label="Save shift" loading={form.save.isRunning} onPress={form.save.run} />
  );

  return (
    <Screen header={<ScreenHeader title={shift ? 'Shift' : 'New shift'} />} footer={footer}>
      {disabled && <Banner tone="neutral" icon={Slash} message="This shift is cancelled." />}
      <PickerField
        label="Person"
        icon={User}
        valueText={values.userId ? getName(values.userId) : UNASSIGNED_LABEL}
        disabled={disabled}
        onPress={() => setOpenSheet('person')}
      />
      <DateTimeField
        label="Date"
        mode="date"
        value={values.date}
        initialValue={values.date}
        disabled={disabled}
        onChange={newDate => changeValues({ date: newDate })}
      />
      {!disabled && <UsualTimesField date={date} value={values} onChange={changeValues} />}
      <FieldRow>
        <DateTimeField
          label="Starts"
          mode="time"
          value={values.startTime}
          initialValue={values.startTime}
          disabled={disabled}
          onChange={startTime => changeValues({ startTime })}
        />
        <DateTimeField
          ref={endTimeRef}
          label="Ends"
          mode="time"
          value={values.endTime}
          initialValue={values.endTime}
          error={form.endTimeError}
          disabled={disabled}
          onChange={endTime => changeValues({ endTime })}
        />
      </FieldRow>
      {!form.endTimeError && (
        <Banner
          icon={isOvernight(values) ? Moon : Clock}
          title={formatDuration(form.durationMs)}
          message={`at ${site.name}${isOvernight(values) ? ', ending the next day' : ''}`}
        />
      )}
      {form.overlappingShift && <OverlapWarning shift={form.overlappingShift} />}
      {shift && !disabled && (
        <Button
          label="Cancel shift"
          variant="dangerOutline"
          compact
          onPress={() => setOpenSheet('cancel')}
        />
      )}
      <AssigneeSheet
        visible={openSheet === 'person'}
        site={site}
        value={values.userId}
        unassignedHint="Choose someone later"
        onChange={userId => changeValues({ userId })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        visible={openSheet === 'cancel'}
        title="Cancel this shift?"
        message={
          shift?.userId && shift.userId !== member.userId
            ? `${getName(shift.userId)} will be told that it is cancelled.`
            : 'It will show as cancelled in the plan.'
        }
        confirmLabel="Yes, cancel it"
        cancelLabel="Keep shift"
        onConfirm={() => {
          closeSheet();
          void setCancelled.run(true);
        }}
        onClose={closeSheet}
      />
      <DiscardChangesSheet guard={form.guard} />
    </Screen>
  );
}
