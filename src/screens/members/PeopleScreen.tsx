import type { ReactElement } from 'react';
import { Mail } from 'react-native-feather/icons/Mail';
import { UserPlus } from 'react-native-feather/icons/UserPlus';
import { SearchableList } from '../../components/manage/SearchableList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { describeMember, listSiteNames } from '../../components/members/memberText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { Member } from '../../database/schema/organisation';
import { isManager, ROLE_LABELS } from '../../domain/permissions';
import { useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useVisibleMembers } from '../../hooks/members/useVisibleMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';
import { joinDetails } from '../../utils/text';

export function PeopleScreen({ navigation }: ScreenProps<'People'>): ReactElement {
  const { member: ownMember, sites } = useWorkspace();
  const members = useVisibleMembers();
  const teams = useTeamSummaries()?.map(({ team }) => team) ?? [];

  function listTeamNames({ userId }: Member): string[] {
    return teams.filter(team => team.memberIds.includes(userId)).map(team => team.name);
  }

  function getSearchText(member: Member): string {
    const details = [...listSiteNames(member, sites), ...listTeamNames(member)];
    return joinDetails(member.displayName, ROLE_LABELS[member.role], ...details);
  }

  function renderRow(member: Member): ReactElement {
    const { userId, displayName } = member;
    return (
      <ListRow
        leading={<Avatar name={displayName} />}
        title={userId === ownMember.userId ? `${displayName} (you)` : displayName}
        subtitle={joinDetails(describeMember(member, sites), listTeamNames(member).join(', '))}
        onPress={() => navigation.navigate('Member', { userId })}
      />
    );
  }

  if (!isManager(ownMember)) {
    return <UnavailableScreen title="People" />;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title="People"
          trailing={
            <IconButton
              icon={Mail}
              label="Invites"
              onPress={() => navigation.navigate('Invites')}
            />
          }
        />
      }
      footer={
        <Button
          label="Invite people"
          icon={UserPlus}
          onPress={() => navigation.navigate('NewInvite')}
        />
      }
      scrollable={false}
    >
      <SearchableList
        items={members}
        searchLabel="Search people"
        minSearchableCount={2}
        getKey={member => member.id}
        getSearchText={getSearchText}
        renderRow={renderRow}
      />
    </Screen>
  );
}
