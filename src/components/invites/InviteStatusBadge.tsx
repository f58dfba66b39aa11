import type { ComponentProps, ReactElement } from 'react';
import { AlertTriangle, Check, Clock, Send } from 'react-native-feather';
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
