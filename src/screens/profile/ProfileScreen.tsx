import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { Bell } from 'react-native-feather/icons/Bell';
import { Lock } from 'react-native-feather/icons/Lock';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { Server } from 'react-native-feather/icons/Server';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { User } from 'react-native-feather/icons/User';
import { PersonCard } from '../../components/members/PersonCard';
import { AppearanceSection } from '../../components/profile/AppearanceSection';
import { OrganisationsSection } from '../../components/profile/OrganisationsSection';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { MyHoursLink } from '../../components/timesheets/MyHoursLink';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Section } from '../../components/ui/Section';
import { formatServerUrl } from '../../domain/serverUrl';
import { useAppSelector } from '../../hooks/app/useStore';
import { useDeletionTime } from '../../hooks/auth/useDeletionTime';
import { WorkspaceContext } from '../../hooks/sites/useWorkspace';

export function ProfileScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { me, serverUrl } = useAppSelector(state => state.account);
  const hasActiveSite = useContext(WorkspaceContext) !== null;
  const deletionTime = useDeletionTime();
  if (!me) {
    return null;
  }

  return (
    <Screen header={<ScreenHeader title="Profile" />}>
      <PersonCard name={me.displayName} detail={me.email} />
      {hasActiveSite && <MyHoursLink />}
      <OrganisationsSection memberships={me.memberships} />
      <AppearanceSection />
      <Section title="Account">
        <ListGroup>
          <ListRow
            icon={User}
            title="Name"
            subtitle={me.displayName}
            onPress={() => navigation.navigate('EditName')}
          />
          <ListRow
            icon={Lock}
            title={me.hasPassword ? 'Change password' : 'Set a password'}
            onPress={() => navigation.navigate('EditPassword')}
          />
          <ListRow
            icon={Bell}
            title="Notifications"
            subtitle="Choose your alerts and reminders"
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={RefreshCw}
            title="Sync queue"
            subtitle="Work that has not been sent yet"
            onPress={() => navigation.navigate('SyncQueue')}
          />
          <ListRow
            icon={Server}
            tone="neutral"
            title="Server"
            subtitle={formatServerUrl(serverUrl)}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title="Delete my data"
            subtitle={
              deletionTime ? `Due ${deletionTime}. Tap to cancel` : 'See what is removed, and when'
            }
            subtitleColor={deletionTime ? 'danger' : 'textMuted'}
            onPress={() => navigation.navigate('DataDeletion')}
          />
        </ListGroup>
        <SignOutButton />
      </Section>
    </Screen>
  );
}
