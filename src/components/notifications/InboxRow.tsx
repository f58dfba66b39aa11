import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Calendar } from 'react-native-feather/icons/Calendar';
import { CheckCircle } from 'react-native-feather/icons/CheckCircle';
import { Clock } from 'react-native-feather/icons/Clock';
import { Flag } from 'react-native-feather/icons/Flag';
import { MessageSquare } from 'react-native-feather/icons/MessageSquare';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { Tool } from 'react-native-feather/icons/Tool';
import type { StoredNotification } from '../../database/schema/notifications';
import { describeNotification, type NotificationKind } from '../../domain/notifications';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import type { Tone } from '../../styles/colors';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { capitalize, joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import type { IconSource } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface InboxRowProps {
  notification: StoredNotification;
  onPress: () => void;
}

const TILES: Record<NotificationKind, { icon: IconSource; tone: Tone }> = {
  task_assigned: { icon: CheckCircle, tone: 'primary' },
  task_commented: { icon: MessageSquare, tone: 'primary' },
  task_due: { icon: Clock, tone: 'warning' },
  corrective_task_created: { icon: Tool, tone: 'danger' },
  completion_lost: { icon: AlertCircle, tone: 'warning' },
  late_failure: { icon: Tool, tone: 'danger' },
  shift_added: { icon: Calendar, tone: 'success' },
  shift_changed: { icon: Calendar, tone: 'warning' },
  shift_cancelled: { icon: Calendar, tone: 'danger' },
  shift_starting: { icon: Clock, tone: 'primary' },
  checklist_due: { icon: Clock, tone: 'warning' },
  checklist_overdue: { icon: Clock, tone: 'danger' },
  handover_waiting: { icon: Repeat, tone: 'warning' },
  serious_incident: { icon: AlertTriangle, tone: 'danger' },
  entry_to_review: { icon: Flag, tone: 'warning' },
};

export function InboxRow({ notification, onPress }: InboxRowProps): ReactElement {
  const styles = useStyles();
  const { kind, isRead, siteName, createdAt, timezone } = notification;
  const format = useTimeFormat(timezone);
  const { title, body } = describeNotification(notification, format);
  const details = joinDetails(capitalize(format.formatDayAndTime(createdAt)), siteName);
  return (
    <Card
      aria-label={`${isRead ? '' : 'Unread: '}${title}. ${body}. ${details}`}
      onPress={onPress}
      style={!isRead && styles.unreadCard}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={TILES[kind].icon} tone={isRead ? 'neutral' : TILES[kind].tone} />
        <Column gap="xs" grow>
          <View>
            <Typography variant="rowTitle">{title}</Typography>
            <Typography color={isRead ? 'textMuted' : 'text'} numberOfLines={3}>
              {body}
            </Typography>
          </View>
          <Typography variant="caption" color="textMuted">
            {details}
          </Typography>
        </Column>
        <View style={[styles.dot, !isRead && styles.unreadDot]} />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    unreadCard: { borderColor: colors.primaryContainer },
    dot: { width: spacing.sm, height: spacing.sm, marginTop: 7, borderRadius: radius.pill },
    unreadDot: { backgroundColor: colors.primary },
  }),
);
