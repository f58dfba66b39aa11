import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import { InviteList } from '../../components/invites/InviteList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Layout';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useListInvitesQuery } from '../../store/api/inviteApi';
import { spacing } from '../../styles/metrics';

// Mail is sent and invites are accepted with no event to this phone.
const POLL_INTERVAL_MS = 5000;

export function InvitesScreen(): ReactElement {
  const navigation = useNavigation();
  const { org, member } = useWorkspace();
  const query = useListInvitesQuery(org.id, {
    skip: !isManager(member),
    pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0,
  });

  if (!isManager(member)) {
    return <UnavailableScreen title="Invites" />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Invites" />}
      footer={
        <Button
          label="Invite people"
          icon={UserPlus}
          onPress={() => navigation.navigate('NewInvite')}
        />
      }
      scrollable={false}
    >
      <Column gap="lg" style={styles.content}>
        <OnlineContent query={query}>{invites => <InviteList invites={invites} />}</OnlineContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, padding: spacing.lg },
});
