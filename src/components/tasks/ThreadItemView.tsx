import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Activity } from 'react-native-feather/icons/Activity';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { fonts } from '../../styles/typography';
import { capitalize } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import type { ThreadItem } from './threadItems';

interface ThreadItemViewProps {
  item: ThreadItem;
}

const AVATAR_SIZE = 36;

const DELIVERY_NOTES = {
  queued: { text: 'not sent yet', color: 'warning' },
  failed: { text: 'not accepted, see the Sync queue', color: 'danger' },
} as const;

/** Continues a line of text with the item's time, and with its delivery unless it has been sent. */
function Timestamp({ item: { createdAt, delivery } }: ThreadItemViewProps): ReactElement {
  const { formatDayAndTime } = useTimeFormat();
  const note = delivery !== 'sent' && DELIVERY_NOTES[delivery];
  return (
    <Typography variant="caption" color="textMuted">
      {capitalize(formatDayAndTime(createdAt))}
      {note && (
        <Typography variant="caption" color={note.color}>
          {` · ${note.text}`}
        </Typography>
      )}
    </Typography>
  );
}

export function ThreadItemView({ item }: ThreadItemViewProps): ReactElement {
  const styles = useStyles();
  const { getName } = useMembers();
  const authorName = item.authorId ? getName(item.authorId) : 'Shiftproof';
  const author = (
    <Typography variant="detail" style={styles.author}>
      {authorName}
    </Typography>
  );

  if (item.kind === 'event') {
    return (
      <Row gap="md" align="flex-start">
        <View style={styles.eventIcon}>
          <Icon source={Activity} size={16} color="textMuted" />
        </View>
        <Typography variant="detail" color="textMuted" style={styles.fill}>
          {author} {item.text}
          {'\n'}
          <Timestamp item={item} />
        </Typography>
      </Row>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={authorName} size={AVATAR_SIZE} />
      <Card style={[styles.fill, styles.comment]}>
        <Typography variant="detail" color="textMuted">
          {author} · <Timestamp item={item} />
        </Typography>
        <Typography selectable>{item.text}</Typography>
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    author: { fontFamily: fonts.semibold },
    comment: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    eventIcon: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.neutralTint,
    },
  }),
);
