import type { ReactElement } from 'react';
import { X } from 'react-native-feather/icons/X';
import type { SyncNotice } from '../../database/schema/sync';
import { useQueueItemContext } from '../../hooks/sync/useQueueItemContext';
import { capitalize } from '../../utils/text';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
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
      <CardHeading
        leading={<IconTile icon={COLLECTION_ICONS[notice.collection]} tone="warning" />}
        title={notice.label}
        detail={capitalize(context)}
        trailing={
          <IconButton
            icon={X}
            color="textMuted"
            label={`Dismiss notice for ${notice.label}`}
            onPress={onDismiss}
          />
        }
      />
      <Typography>
        This was also changed on another phone, and that change was kept instead of yours. Check it,
        and make yours again if it is still needed.
      </Typography>
    </Card>
  );
}
