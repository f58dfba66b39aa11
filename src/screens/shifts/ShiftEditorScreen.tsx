import type { ReactElement } from 'react';
import { RecordWorkspaceProvider } from '../../components/app/RecordWorkspaceProvider';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ShiftForm } from '../../components/shifts/ShiftForm';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findShift } from '../../database/queries/shifts';
import type { Shift } from '../../database/schema/attendance';
import { isManager } from '../../domain/permissions';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';

interface StoredShiftProps {
  shiftId: string;
  date: string;
  /** Used when the device does not hold the shift's site. */
  serverShift: Shift | null;
}

function StoredShift({ shiftId, date, serverShift }: StoredShiftProps): ReactElement {
  const localShift = useLiveQuery(findShift, shiftId);
  const shift = localShift === null ? serverShift : localShift;
  if (shift === null) {
    return <UnavailableScreen title="Shift" />;
  }
  const placeholder = <Screen header={<ScreenHeader title="Shift" />} />;
  if (!shift) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={shift} fallback={placeholder}>
      <ShiftForm shift={shift} date={date} />
    </RecordWorkspaceProvider>
  );
}

export function ShiftEditorScreen({ route }: ScreenProps<'ShiftEditor'>): ReactElement {
  const { member } = useWorkspace();
  const { shiftId, date, serverShift = null } = route.params;
  if (!isManager(member)) {
    return <UnavailableScreen title="Shift" />;
  }
  return shiftId ? (
    <StoredShift shiftId={shiftId} date={date} serverShift={serverShift} />
  ) : (
    <ShiftForm date={date} />
  );
}
