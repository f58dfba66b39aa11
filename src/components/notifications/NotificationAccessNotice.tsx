import type { ReactElement } from 'react';
import { BellOff } from 'react-native-feather/icons/BellOff';
import type { Permission } from '../../hooks/app/usePermission';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Typography } from '../ui/Typography';

interface NotificationAccessNoticeProps {
  permission: Permission;
}

/** Draws nothing unless the phone blocks the app's alerts. */
export function NotificationAccessNotice({
  permission,
}: NotificationAccessNoticeProps): ReactElement | null {
  const { state, request, openSettings } = permission;
  if (state === 'granted' || state === 'checking' || state === 'prompting') {
    return null;
  }
  const canRequest = state === 'requestable';
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={BellOff} tone="warning" />
        <Column gap="none" grow>
          <Typography role="heading" variant="rowTitle">
            Alerts are off on this phone
          </Typography>
          <Typography color="textMuted">
            You will only see new tasks and shift changes when you open the app, and you will get no
            reminders.
          </Typography>
        </Column>
      </Row>
      <Button
        label={canRequest ? 'Allow notifications' : 'Open settings'}
        variant="secondary"
        compact
        onPress={canRequest ? request : openSettings}
      />
    </Card>
  );
}
