import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { UserPlus } from 'react-native-feather';
import { isAdmin } from '../../domain/permissions';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PeopleSection(): ReactElement {
  const navigation = useNavigation();
  const { member } = useWorkspace();
  return (
    <Section title="People">
      <ListGroup>
        <ListRow
          icon={UserPlus}
          title="Invites"
          subtitle={
            isAdmin(member)
              ? 'Add people, and see who has yet to join'
              : 'Add workers to your sites'
          }
          onPress={() => navigation.navigate('Invites')}
        />
      </ListGroup>
    </Section>
  );
}
