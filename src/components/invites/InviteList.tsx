import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import type { OnlineQuery } from '../../store/api/onlineQuery';
import { spacing } from '../../styles/metrics';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/text';
import { SearchableList } from '../manage/SearchableList';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Layout';
import { OnlineContent } from '../ui/OnlineContent';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';

type Invite = Schemas['InviteSummary'];

interface InviteListProps {
  query: OnlineQuery<Invite[]>;
  invites: Invite[];
}

export function InviteList({ query, invites }: InviteListProps): ReactElement {
  const [openInviteId, setOpenInviteId] = useState<string | null>(null);
  const openInvite = invites.find(invite => invite.id === openInviteId);
  const retryingCount = invites.filter(invite => invite.status === 'retrying').length;
  const hasNotice = retryingCount > 0 || query.error !== undefined;

  const notices = (
    <Column style={styles.notices}>
      <OnlineContent query={query}>
        {() =>
          retryingCount > 0 && (
            <Banner
              tone="warning"
              icon={AlertTriangle}
              title={`${formatCount(retryingCount, 'email')} not sent yet.`}
              message="We keep trying. If this lasts, check the address or tell whoever runs your server."
            />
          )
        }
      </OnlineContent>
    </Column>
  );
  return (
    <>
      <SearchableList
        items={invites}
        searchLabel="Search invites"
        header={hasNotice ? notices : undefined}
        getKey={invite => invite.id}
        getSearchText={invite => invite.email}
        renderRow={invite => (
          <InviteRow invite={invite} onPress={() => setOpenInviteId(invite.id)} />
        )}
      />
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInviteId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  notices: { paddingBottom: spacing.lg },
});
