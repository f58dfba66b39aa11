import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createRecordItems, type RecordItem } from '../../database/projections/recordItems';
import type { RunRecord } from '../../database/queries/checklists';
import { getRunSyncState } from '../../database/queries/runSync';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { spacing } from '../../styles/metrics';
import { RunResultCard } from '../runs/RunResultCard';
import { RunSyncBanner } from '../runs/RunSyncBanner';
import { TaskCard } from '../tasks/TaskCard';
import { Column } from '../ui/Layout';
import { ListGroupItem } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { RecordFacts } from './RecordFacts';
import { RecordItemView } from './RecordItemView';
import { listStyles } from './listStyles';

interface RecordListProps {
  record: RunRecord;
}

export function RecordList({ record }: RecordListProps): ReactElement {
  const [showsFailedOnly, setShowsFailedOnly] = useState(false);
  const syncState = useLiveQuery(getRunSyncState, record.run.id);
  const allItems = useMemo(() => createRecordItems(record), [record]);
  const failedItems = allItems.filter(({ result }) => result === 'fail');
  const canFilter = failedItems.length > 0;
  const items = showsFailedOnly && canFilter ? failedItems : allItems;
  const filterAction = {
    label: showsFailedOnly ? 'Show all' : 'Failed only',
    onPress: () => setShowsFailedOnly(!showsFailedOnly),
  };

  function renderItem({ item, index }: { item: RecordItem; index: number }): ReactElement {
    const isFirst = items[index - 1]?.section !== item.section;
    const isLast = items[index + 1]?.section !== item.section;
    return (
      <Column gap="sm" style={isFirst && styles.section}>
        {isFirst && item.section && (
          <Typography role="heading" variant="overline" color="textMuted">
            {item.section}
          </Typography>
        )}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <RecordItemView {...item} />
        </ListGroupItem>
      </Column>
    );
  }

  const header = (
    <Column gap="lg">
      <RunResultCard detail={record} />
      {syncState && syncState !== 'synced' && <RunSyncBanner runId={record.run.id} />}
      <RecordFacts record={record} />
      {record.correctiveTasks.length > 0 && (
        <Section title="Corrective tasks">
          {record.correctiveTasks.map(task => (
            <TaskCard key={task.id} task={task} />
          ))}
        </Section>
      )}
      <Section title="Answers" action={canFilter ? filterAction : undefined} />
    </Column>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ item }) => item.id}
      getItemType={({ item }) => item.kind}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={listStyles.listContent}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});
