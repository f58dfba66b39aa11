import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Plus } from 'react-native-feather/icons/Plus';
import { User } from 'react-native-feather/icons/User';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { ShiftPlanDay } from '../../hooks/shifts/useShiftPlan';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { spacing } from '../../styles/metrics';
import { UNASSIGNED_LABEL } from '../tasks/AssigneeSheet';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';
import { Typography } from '../ui/Typography';
import { describeShiftHours } from './shiftText';

interface ShiftDayProps {
  day: ShiftPlanDay;
  isToday: boolean;
}

function renderBadge(shift: ShiftPlanDay['shifts'][number]): ReactElement | undefined {
  if (shift.cancelled) {
    return <Badge label="Cancelled" />;
  }
  return shift.overlaps ? (
    <Badge label="Overlaps" tone="warning" icon={AlertTriangle} />
  ) : undefined;
}

export function ShiftDay({ day, isToday }: ShiftDayProps): ReactElement {
  const navigation = useNavigation();
  const { site } = useWorkspace();
  const { getName } = useMembers();
  const timeFormat = useTimeFormat();
  const dateText = timeFormat.formatDate(day.date);
  return (
    <Column gap="none" style={styles.day}>
      <Row>
        <Row grow wrap>
          <Typography role="heading" variant="rowTitle">
            {dateText}
          </Typography>
          {isToday && <Badge label="Today" tone="primary" />}
        </Row>
        <TextButton
          label="Add"
          icon={Plus}
          accessibilityLabel={`Add a shift on ${dateText}`}
          onPress={() => navigation.navigate('ShiftEditor', { date: day.date })}
        />
      </Row>
      <ListGroup>
        {day.shifts.length === 0 && (
          <Typography color="textMuted" style={styles.noShifts}>
            No shifts
          </Typography>
        )}
        {day.shifts.map(shift => (
          <ListRow
            key={shift.id}
            leading={
              shift.userId ? (
                <Avatar name={getName(shift.userId)} />
              ) : (
                <IconTile icon={User} tone="warning" />
              )
            }
            title={shift.userId ? getName(shift.userId) : UNASSIGNED_LABEL}
            titleColor={shift.cancelled ? 'textMuted' : 'text'}
            subtitle={describeShiftHours(shift, site.timezone, timeFormat)}
            accessory={renderBadge(shift)}
            onPress={() =>
              navigation.navigate('ShiftEditor', { date: day.date, shiftId: shift.id })
            }
          />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  noShifts: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
