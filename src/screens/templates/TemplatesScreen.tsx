import type { ReactElement } from 'react';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Plus } from 'react-native-feather/icons/Plus';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { SearchableList } from '../../components/manage/SearchableList';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { describeSchedule } from '../../components/templates/templateText';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import type { TemplateSummary } from '../../database/queries/templateEditing';
import { isManager } from '../../domain/permissions';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useIsStreamLoaded } from '../../hooks/sync/useIsStreamLoaded';
import { useTemplateSummaries } from '../../hooks/templates/useTemplateSummaries';
import type { ScreenProps } from '../../types/navigation';
import { formatCount, joinDetails } from '../../utils/text';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const { org, member } = useWorkspace();
  const summaries = useTemplateSummaries();
  const isOrgLoaded = useIsStreamLoaded(org.id);
  const timeFormat = useTimeFormat();
  const isEmpty = summaries?.length === 0;

  function openEditor(templateId?: string): void {
    navigation.navigate('TemplateEditor', { templateId });
  }

  function renderRow({ template, itemCount }: TemplateSummary): ReactElement {
    return (
      <ListRow
        icon={template.schedule === 'daily' ? Repeat : Clipboard}
        tone={template.active ? 'primary' : 'neutral'}
        title={template.name}
        subtitle={joinDetails(
          describeSchedule(template, timeFormat),
          formatCount(itemCount, 'item'),
          formatCount(template.siteIds.length, 'site'),
        )}
        accessory={template.active ? undefined : <Badge label="Inactive" />}
        onPress={() => openEditor(template.id)}
      />
    );
  }

  if (!isManager(member)) {
    return <UnavailableScreen title="Templates" />;
  }
  return (
    <Screen
      header={<ScreenHeader title="Templates" />}
      footer={<Button label="New template" icon={Plus} onPress={openEditor} />}
      scrollable={isEmpty}
    >
      {isEmpty && isOrgLoaded === false && <Skeleton />}
      {isEmpty && isOrgLoaded && (
        <EmptyState
          icon={Clipboard}
          title="No templates yet"
          message="Build a checklist once, and your team runs it every day or whenever it is needed."
        />
      )}
      {summaries && !isEmpty && (
        <SearchableList
          items={summaries}
          searchLabel="Search templates"
          getKey={({ template }) => template.id}
          getSearchText={({ template }) => template.name}
          renderRow={renderRow}
        />
      )}
    </Screen>
  );
}
