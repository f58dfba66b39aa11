import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Plus } from 'react-native-feather/icons/Plus';
import { User } from 'react-native-feather/icons/User';
import { sumShiftDurationsMs } from '../../domain/shiftPlan';
import { formatDuration } from '../../domain/timeFormat';
import { useIsLargeText } from '../../hooks/app/useTextScale';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { ShiftPlanDay } from '../../hooks/shifts/useShiftPlan';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { spacing } from '../../styles/metrics';
import { formatCount, joinDetails } from '../../utils/text';
import { UNASSIGNED_LABEL } from '../tasks/AssigneeSheet';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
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
  const timeFormat = useTimeFormat(site.timezone);
  const isLargeText = useIsLargeText();
  const dateText = timeFormat.formatDate(day.date);
  const activeShifts = day.shifts.filter(shift => !shift.cancelled);
  const totalText = joinDetails(
    formatCount(activeShifts.length, 'shift'),
    formatDuration(sumShiftDurationsMs(activeShifts)),
  );
  return (
    <View style={styles.day}>
      <ListGroup>
        <Row style={styles.heading}>
          <Row grow wrap style={[styles.headingText, isLargeText && styles.stacked]}>
            <Typography role="heading" variant="rowTitle" color={isToday ? 'primary' : 'text'}>
              {isToday ? `Today, ${dateText}` : dateText}
            </Typography>
            <Typography variant="detail" color="textMuted">
              {activeShifts.length > 0 ? totalText : 'No shifts'}
            </Typography>
          </Row>
          <IconButton
            icon={Plus}
            color="primary"
            label={`Add a shift on ${dateText}`}
            onPress={() => navigation.navigate('ShiftEditor', { date: day.date })}
          />
        </Row>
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
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.md },
  heading: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  headingText: { rowGap: 0, paddingVertical: spacing.sm },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
});
