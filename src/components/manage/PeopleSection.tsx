import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { User } from 'react-native-feather/icons/User';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import { Users } from 'react-native-feather/icons/Users';
import { isAdmin } from '../../domain/permissions';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useVisibleMembers } from '../../hooks/members/useVisibleMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { formatCount } from '../../utils/text';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PeopleSection(): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  const memberCount = useVisibleMembers().length;
  const teamCount = useTeamSummaries()?.length;
  return (
    <Section title="People">
      <ListGroup>
        <ListRow
          icon={User}
          title="People"
          subtitle={`${formatCount(memberCount, 'person', 'people')} · roles and sites`}
          onPress={() => navigation.navigate('People')}
        />
        <ListRow
          icon={Users}
          title="Teams"
          subtitle={teamCount ? formatCount(teamCount, 'team') : 'Group people by their work'}
          onPress={() => navigation.navigate('Teams')}
        />
        <ListRow
          icon={UserPlus}
          title="Invites"
          subtitle={
            isAdmin(member) ? 'Add people and track who joins' : 'Add workers to your sites'
          }
          onPress={() => navigation.navigate('Invites')}
        />
      </ListGroup>
    </Section>
  );
}
