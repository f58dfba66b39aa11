import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Clipboard } from 'react-native-feather/icons/Clipboard';
import { Repeat } from 'react-native-feather/icons/Repeat';
import { Search } from 'react-native-feather/icons/Search';
import { v4 as uuidV4 } from 'uuid';
import type { Checklist } from '../../database/queries/checklists';
import { useAction } from '../../hooks/app/useAction';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useStartableChecklists } from '../../hooks/checklists/useStartableChecklists';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { startRun } from '../../services/runs';
import { spacing } from '../../styles/metrics';
import { formatCount, includesSearchText, joinDetails } from '../../utils/text';
import { FirstPullState } from '../sync/FirstPullState';
import { EmptyState } from '../ui/EmptyState';
import { KeyboardPaddedScrollView } from '../ui/KeyboardPaddedScrollView';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SearchField } from '../ui/SearchField';
import { NoChecklistsState } from './NoChecklistsState';
import { listStyles } from './listStyles';

function describeChecklist({ template, itemCount }: Checklist): string {
  const isDaily = template.schedule === 'daily';
  return joinDetails(formatCount(itemCount, 'item'), isDaily && 'extra run of a daily checklist');
}

export function AdhocList(): ReactElement {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const context = useWriteContext(org.id);
  const refreshControl = useSyncRefreshControl();
  const [searchText, setSearchText] = useState('');
  // The id changes only when the user comes back, so a double tap starts one run.
  const [adhocRunId, setAdhocRunId] = useState(() => uuidV4());
  useFocusEffect(useCallback(() => setAdhocRunId(uuidV4()), []));

  const start = useAction(async ({ template }: Checklist) => {
    const runId = await startRun(context, {
      site,
      template,
      schedule: 'adhoc',
      locationFix: null,
      adhocRunId,
    });
    navigation.navigate('ChecklistRun', { runId });
  });

  const checklists = useStartableChecklists();
  if (!checklists?.length) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={listStyles.scrollContent}>
        {checklists ? (
          <NoChecklistsState
            title="No checklists yet"
            message="Checklists that are set up for this site can be started here at any time."
          />
        ) : (
          <FirstPullState streamId={site.id} />
        )}
      </ScrollView>
    );
  }

  const matches = checklists.filter(({ template }) =>
    includesSearchText(template.name, searchText),
  );
  const rows = [
    ...matches.filter(({ template }) => template.schedule === 'adhoc'),
    ...matches.filter(({ template }) => template.schedule === 'daily'),
  ];
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search checklists" value={searchText} onChange={setSearchText} />
      </View>
      <FlashList
        data={rows}
        keyExtractor={({ template }) => template.id}
        refreshControl={refreshControl}
        renderScrollComponent={KeyboardPaddedScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listStyles.listContent}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <ListRow
              title={item.template.name}
              subtitle={describeChecklist(item)}
              icon={item.template.schedule === 'daily' ? Repeat : Clipboard}
              onPress={() => start.run(item)}
            />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Search}
            tone="neutral"
            title="No matching checklist"
            message="Check the spelling, or try a shorter word."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
