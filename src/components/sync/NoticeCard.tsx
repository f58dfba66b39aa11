import type { ReactElement } from 'react';
import { X } from 'react-native-feather/icons/X';
import type { SyncNotice } from '../../database/schema/sync';
import { useQueueItemContext } from '../../hooks/sync/useQueueItemContext';
import { capitalize } from '../../utils/text';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { COLLECTION_ICONS } from './queueWording';

interface NoticeCardProps {
  notice: SyncNotice;
  onDismiss: () => void;
}

export function NoticeCard({ notice, onDismiss }: NoticeCardProps): ReactElement {
  const context = useQueueItemContext(notice);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={COLLECTION_ICONS[notice.collection]} tone="warning" />
        <Column grow gap="none">
          <Typography variant="rowTitle">{notice.label}</Typography>
          <Typography variant="detail" color="textMuted">
            {capitalize(context)}
          </Typography>
        </Column>
        <IconButton
          icon={X}
          color="textMuted"
          label={`Dismiss notice for ${notice.label}`}
          onPress={onDismiss}
        />
      </Row>
      <Typography>
        This was also changed on another phone, and that change was kept instead of yours. Check it,
        and make yours again if it is still needed.
      </Typography>
    </Card>
  );
}
