import { type ReactElement, useState } from 'react';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { Clock } from 'react-native-feather/icons/Clock';
import { Copy } from 'react-native-feather/icons/Copy';
import { formatHoursAndMinutes } from '../../domain/clockText';
import { sumShiftDurationsMs } from '../../domain/shiftPlan';
import type { ShiftPlan } from '../../hooks/shifts/useShiftPlan';
import { TeamFilter } from '../sites/TeamFilter';
import { Chip } from '../ui/Chip';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Column, Row } from '../ui/Layout';
import { MetricCard } from '../ui/MetricCard';

interface WeekSummaryProps {
  plan: ShiftPlan;
}

export function WeekSummary({ plan }: WeekSummaryProps): ReactElement {
  const [isConfirmingCopy, setIsConfirmingCopy] = useState(false);
  const shifts = (plan.days ?? []).flatMap(day => day.shifts).filter(shift => !shift.cancelled);
  return (
    <Column>
      <Row gap="md" align="stretch">
        <MetricCard label="Shifts" value={String(shifts.length)} icon={Calendar} />
        <MetricCard
          label="Hours planned"
          value={formatHoursAndMinutes(sumShiftDurationsMs(shifts))}
          icon={Clock}
          tone="success"
        />
      </Row>
      {(plan.canCopyWeek || plan.teams.length > 0) && (
        <Row wrap>
          {plan.canCopyWeek && (
            <Chip label="Copy last week" icon={Copy} onPress={() => setIsConfirmingCopy(true)} />
          )}
          {plan.teams.length > 0 && (
            <TeamFilter teams={plan.teams} team={plan.team} onChange={plan.selectTeam} />
          )}
        </Row>
      )}
      <ConfirmSheet
        visible={isConfirmingCopy}
        title="Copy last week?"
        message="Every shift of the week before is added here at the same times, unless it is here already. The people on them are told."
        confirmLabel="Copy shifts"
        destructive={false}
        onConfirm={() => {
          setIsConfirmingCopy(false);
          void plan.copyWeek.run();
        }}
        onClose={() => setIsConfirmingCopy(false)}
      />
    </Column>
  );
}
