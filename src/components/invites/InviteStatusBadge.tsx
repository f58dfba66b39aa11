import type { ComponentProps, ReactElement } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { Clock } from 'react-native-feather/icons/Clock';
import { Send } from 'react-native-feather/icons/Send';
import type { Schemas } from '../../types/api';
import { Badge } from '../ui/Badge';

type InviteStatus = Schemas['InviteSummary']['status'];

interface InviteStatusBadgeProps {
  status: InviteStatus;
}

const BADGES: Record<InviteStatus, ComponentProps<typeof Badge>> = {
  queued: { label: 'Sending', tone: 'primary', icon: Send },
  retrying: { label: 'Not sent', tone: 'warning', icon: AlertTriangle },
  sent: { label: 'Sent', tone: 'success', icon: Check },
  expired: { label: 'Expired', tone: 'neutral', icon: Clock },
};

export function InviteStatusBadge({ status }: InviteStatusBadgeProps): ReactElement {
  return <Badge {...BADGES[status]} />;
}
