import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { radius, spacing } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import type { ThreadItem } from './threadItems';

interface ThreadItemViewProps {
  item: ThreadItem;
}

const AVATAR_SIZE = 36;

export function ThreadItemView({ item }: ThreadItemViewProps): ReactElement {
  const styles = useStyles();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const authorName = item.authorId ? getName(item.authorId) : 'Shiftproof';
  const isComment = item.kind === 'comment';
  const byline = (
    <Typography variant="detail" color="textMuted" style={!isComment && styles.fill}>
      <Typography variant="badge">{authorName}</Typography>
      {!isComment && ` ${item.text}`} · {formatDayAndTime(item.createdAt)}
      {item.delivery !== 'sent' && (
        <Typography variant="detail" color={item.delivery === 'failed' ? 'danger' : 'warning'}>
          {item.delivery === 'failed' ? ' · not accepted, see the Sync queue' : ' · not sent yet'}
        </Typography>
      )}
    </Typography>
  );

  if (!isComment) {
    return (
      <Row gap="md">
        <View style={styles.gutter}>
          <View style={styles.dot} />
        </View>
        {byline}
      </Row>
    );
  }
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={authorName} size={AVATAR_SIZE} />
      <Card style={[styles.fill, styles.comment]}>
        {byline}
        <Typography selectable>{item.text}</Typography>
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    fill: { flex: 1 },
    comment: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    gutter: { width: AVATAR_SIZE, alignItems: 'center' },
    dot: {
      width: spacing.sm,
      height: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
