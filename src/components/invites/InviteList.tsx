import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Mail } from 'react-native-feather/icons/Mail';
import { spacing } from '../../styles/metrics';
import type { Schemas } from '../../types/api';
import { formatCount } from '../../utils/text';
import { SearchableList } from '../manage/SearchableList';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { InviteRow } from './InviteRow';
import { InviteSheet } from './InviteSheet';

interface InviteListProps {
  invites: Schemas['InviteSummary'][];
}

export function InviteList({ invites }: InviteListProps): ReactElement {
  const [openInviteId, setOpenInviteId] = useState<string | null>(null);
  const openInvite = invites.find(invite => invite.id === openInviteId);
  const retryingCount = invites.filter(invite => invite.status === 'retrying').length;

  if (invites.length === 0) {
    return (
      <EmptyState
        icon={Mail}
        title="No invites waiting"
        message="People you invite appear here until they join."
      />
    );
  }
  return (
    <>
      {retryingCount > 0 && (
        <Banner
          tone="warning"
          icon={AlertTriangle}
          title={`${formatCount(retryingCount, 'email')} not sent yet.`}
          message="We keep trying. If this lasts, check the address or tell whoever runs your server."
        />
      )}
      <View style={styles.list}>
        <SearchableList
          items={invites}
          searchLabel="Search invites"
          getKey={invite => invite.id}
          getSearchText={invite => invite.email}
          renderRow={invite => (
            <InviteRow invite={invite} onPress={() => setOpenInviteId(invite.id)} />
          )}
        />
      </View>
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInviteId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The list brings its own padding, which scrolls with it.
  list: { flex: 1, margin: -spacing.lg },
});
