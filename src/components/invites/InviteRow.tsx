import type { ReactElement } from 'react';
import { Mail } from 'react-native-feather/icons/Mail';
import { ROLE_LABELS } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { Schemas } from '../../types/api';
import { formatCount, joinDetails } from '../../utils/text';
import { IconTile } from '../ui/IconTile';
import { RecordRow } from '../ui/RecordRow';
import { InviteStatusBadge } from './InviteStatusBadge';

interface InviteRowProps {
  invite: Schemas['InviteSummary'];
  onPress: () => void;
}

/** An address cannot wrap at a space, so it gets the row's full width and the badge goes below. */
export function InviteRow({ invite, onPress }: InviteRowProps): ReactElement {
  const { sites } = useWorkspace();
  const { email, role, siteIds, status } = invite;
  const siteText =
    siteIds.length > 1
      ? formatCount(siteIds.length, 'site')
      : sites.find(site => site.id === siteIds[0])?.name;
  return (
    <RecordRow
      leading={<IconTile icon={Mail} />}
      title={email}
      subtitle={joinDetails(ROLE_LABELS[role], siteText)}
      badges={[<InviteStatusBadge key="status" status={status} />]}
      onPress={onPress}
    />
  );
}
