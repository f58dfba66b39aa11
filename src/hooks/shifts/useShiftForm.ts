import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Shift } from '../../database/schema/attendance';
import {
  convertToShiftHours,
  convertToWallClock,
  findOverlap,
  getShiftDurationMs,
  type WallClockHours,
} from '../../domain/shiftPlan';
import { editShift, planShift, setShiftCancelled } from '../../services/shifts';
import { getChangedFields, hasFields } from '../../utils/changedFields';
import { type Action, useAction } from '../app/useAction';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { useToast } from '../app/useToast';
import { useWriteContext } from '../app/useWriteContext';
import { useWorkspace } from '../sites/useWorkspace';
import { useShiftsAround } from './useShiftsAround';

interface ShiftFormValues extends WallClockHours {
  userId: string | null;
}

export interface ShiftFormState {
  values: ShiftFormValues;
  changeValues: (changes: Partial<ShiftFormValues>) => void;
  durationMs: number;
  endTimeError: string | undefined;
  overlappingShift: Shift | undefined;
  guard: LeaveGuard;
  save: Action<[]>;
  setCancelled: Action<[boolean]>;
}

const END_TIME_ERROR = 'Choose an end time that differs from the start';
const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:00' };

/** Edits `storedShift` as it was when the form opened, or creates a shift on `date`. */
export function useShiftForm(
  storedShift: Shift | undefined,
  date: string,
  onInvalid: () => void,
): ShiftFormState {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const { showSuccess } = useToast();
  const newId = useNewId();
  const [shift] = useState(storedShift);
  const [initialValues] = useState<ShiftFormValues>(() =>
    shift
      ? { userId: shift.userId, ...convertToWallClock(shift, site.timezone) }
      : { userId: null, date, ...DEFAULT_TIMES },
  );
  const [values, setValues] = useState(initialValues);
  const guard = useLeaveGuard(hasFields(getChangedFields(initialValues, values)));
  const nearbyShifts = useShiftsAround(values.date, 1) ?? [];

  const id = shift?.id ?? newId;
  const assignment = { userId: values.userId, ...convertToShiftHours(values, site.timezone) };
  const durationMs = getShiftDurationMs(assignment);
  // Daylight saving can skip both times, which then fall on one instant.
  const isEmpty = values.startTime === values.endTime || durationMs <= 0;

  function closeForm(message: string): void {
    showSuccess(message);
    guard.allowLeave();
    navigation.goBack();
  }

  const save = useAction(async () => {
    if (isEmpty) {
      onInvalid();
      return;
    }
    await (shift
      ? editShift(context, shift, assignment)
      : planShift(context, { id, siteId: site.id }, assignment));
    closeForm('Shift saved');
  });

  const setCancelled = useAction(async (cancelled: boolean) => {
    if (shift) {
      await setShiftCancelled(context, shift, cancelled);
      closeForm(cancelled ? 'Shift cancelled' : 'Shift restored');
    }
  });

  return {
    values,
    changeValues: changes => setValues({ ...values, ...changes }),
    durationMs,
    endTimeError: isEmpty ? END_TIME_ERROR : undefined,
    overlappingShift: isEmpty
      ? undefined
      : findOverlap({ ...assignment, id, cancelled: false }, nearbyShifts),
    guard,
    save,
    setCancelled,
  };
}
