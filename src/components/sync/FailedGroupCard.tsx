import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useQueueItemContext } from '../../hooks/sync/useQueueItemContext';
import type { QueueGroup } from '../../services/sync/queue';
import { formatCount, joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CardHeading } from '../ui/CardHeading';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { COLLECTION_ICONS, describeFailure, formatGroupSize } from './queueWording';

interface FailedGroupCardProps {
  group: QueueGroup;
  failureCode: string;
  onRetry: () => void;
  onDiscard: () => void;
}

export function FailedGroupCard({
  group,
  failureCode,
  onRetry,
  onDiscard,
}: FailedGroupCardProps): ReactElement {
  const context = useQueueItemContext(group);
  return (
    <Card>
      <CardHeading
        leading={<IconTile icon={COLLECTION_ICONS[group.collection]} tone="danger" />}
        title={group.label}
        detail={joinDetails(formatGroupSize(group), context)}
      />
      <Column gap="xs">
        <Typography color="danger">{describeFailure(failureCode)}</Typography>
        {group.heldBackCount > 0 && (
          <Typography color="textMuted">
            {formatCount(group.heldBackCount, 'later change is', 'later changes are')} waiting for
            this.
          </Typography>
        )}
      </Column>
      <Row gap="sm" wrap>
        <Button
          compact
          variant="dangerOutline"
          label="Discard"
          accessibilityLabel={`Discard ${group.label}`}
          onPress={onDiscard}
          style={styles.button}
        />
        <Button
          compact
          variant="secondary"
          label="Retry"
          accessibilityLabel={`Retry ${group.label}`}
          onPress={onRetry}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 116 },
});
