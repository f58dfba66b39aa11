import type { ReactElement } from 'react';
import { Plus } from 'react-native-feather/icons/Plus';
import { Users } from 'react-native-feather/icons/Users';
import { SearchableList } from '../../components/manage/SearchableList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { isManager } from '../../domain/permissions';
import { type TeamSummary, useTeamSummaries } from '../../hooks/members/useTeamSummaries';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, joinDetails } from '../../utils/text';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>): ReactElement {
  const { member } = useWorkspace();
  const summaries = useTeamSummaries();
  const isEmpty = summaries?.length === 0;

  function openEditor(teamId?: string): void {
    navigation.navigate('TeamEditor', { teamId });
  }

  function renderRow({ team, members, isEditable }: TeamSummary): ReactElement {
    return (
      <ListRow
        icon={Users}
        tone={isEditable ? 'primary' : 'neutral'}
        title={team.name}
        subtitle={joinDetails(
          members.length > 0 ? formatCount(members.length, 'person', 'people') : 'Nobody yet',
          !isEditable && 'covers other sites, so an admin manages it',
        )}
        onPress={isEditable ? () => openEditor(team.id) : undefined}
      />
    );
  }

  if (!isManager(member)) {
    return <UnavailableScreen title="Teams" />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Teams" />}
      footer={<Button label="New team" icon={Plus} onPress={openEditor} />}
      scrollable={isEmpty}
    >
      {isEmpty && (
        <EmptyState
          icon={Users}
          title="No teams yet"
          message="Group people, such as Bakery or Night crew, to filter tasks and the shift plan."
        />
      )}
      {summaries && !isEmpty && (
        <SearchableList
          items={summaries}
          searchLabel="Search teams"
          getKey={({ team }) => team.id}
          getSearchText={({ team }) => team.name}
          renderRow={renderRow}
        />
      )}
    </Screen>
  );
}
