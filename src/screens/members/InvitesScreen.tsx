import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Mail } from 'react-native-feather/icons/Mail';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import { InviteList } from '../../components/invites/InviteList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { OnlineContent } from '../../components/ui/OnlineContent';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useListInvitesQuery } from '../../store/api/inviteApi';
import { getVisibleData } from '../../store/api/onlineQuery';

// Mail is sent and invites are accepted with no event to this phone.
const POLL_INTERVAL_MS = 5000;

export function InvitesScreen(): ReactElement {
  const navigation = useNavigation();
  const { org, member } = useWorkspace();
  const query = useListInvitesQuery(org.id, {
    skip: !isManager(member),
    pollingInterval: useIsFocused() ? POLL_INTERVAL_MS : 0,
  });
  const invites = getVisibleData(query) ?? [];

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
      scrollable={invites.length === 0}
    >
      {invites.length > 0 ? (
        <InviteList query={query} invites={invites} />
      ) : (
        <OnlineContent query={query}>
          {() => (
            <EmptyState
              icon={Mail}
              title="No invites waiting"
              message="People you invite appear here until they join."
            />
          )}
        </OnlineContent>
      )}
    </Screen>
  );
}
