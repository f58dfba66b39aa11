import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { Briefcase } from 'react-native-feather/icons/Briefcase';
import { Mail } from 'react-native-feather/icons/Mail';
import { Plus } from 'react-native-feather/icons/Plus';
import { ROLE_LABELS } from '../../domain/permissions';
import { useAppSelector } from '../../hooks/app/useStore';
import { WorkspaceContext } from '../../hooks/sites/useWorkspace';
import { useGetAuthOptionsQuery } from '../../store/api/accountApi';
import type { Schemas } from '../../types/api';
import { joinDetails } from '../../utils/text';
import { Badge } from '../ui/Badge';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

interface OrganisationsSectionProps {
  memberships: Schemas['OwnMembership'][];
}

export function OrganisationsSection({ memberships }: OrganisationsSectionProps): ReactElement {
  const navigation = useNavigation();
  const workspace = useContext(WorkspaceContext);
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const canCreate = useGetAuthOptionsQuery(serverUrl).currentData?.registrationOpen ?? true;
  return (
    <Section title={memberships.length > 1 ? 'Switch organisation' : 'Organisation'}>
      <ListGroup>
        {memberships.map(({ orgId, orgName, role }) => {
          const isCurrent = orgId === workspace?.org.id;
          return (
            <ListRow
              key={orgId}
              icon={Briefcase}
              title={isCurrent ? workspace.org.name : orgName}
              subtitle={joinDetails(ROLE_LABELS[role], isCurrent && workspace.site.name)}
              accessory={isCurrent ? <Badge label="Current" tone="success" /> : undefined}
              onPress={() => navigation.navigate('SitePicker', { orgId })}
            />
          );
        })}
        <ListRow
          icon={Mail}
          tone="neutral"
          title="Join with an invite"
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        {canCreate && (
          <ListRow
            icon={Plus}
            tone="neutral"
            title="Create an organisation"
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
