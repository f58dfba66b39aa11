import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ChecklistRow, HistoryDay } from '../../database/projections/checklistRows';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useChecklistHistory } from '../../hooks/checklists/useChecklistHistory';
import { useSyncRefreshControl } from '../../hooks/sync/useSyncRefreshControl';
import { spacing } from '../../styles/metrics';
import { capitalize, joinDetails } from '../../utils/text';
import { Row } from '../ui/Layout';
import { ListGroupItem } from '../ui/ListGroup';
import { Typography } from '../ui/Typography';
import { ChecklistListRow } from './ChecklistListRow';
import { HistoryFooter } from './HistoryFooter';
import { listStyles } from './listStyles';

type HistoryItem =
  | { type: 'heading'; key: string; day: HistoryDay }
  | { type: 'row'; key: string; row: ChecklistRow; isFirst: boolean; isLast: boolean };

function createItems(day: HistoryDay): HistoryItem[] {
  const rowItems = day.rows.map((row, index): HistoryItem => ({
    type: 'row',
    key: row.runId,
    row,
    isFirst: index === 0,
    isLast: index === day.rows.length - 1,
  }));
  return [{ type: 'heading', key: day.date, day }, ...rowItems];
}

function DayHeading({ date, rows }: HistoryDay): ReactElement {
  const { formatDay } = useTimeFormat();
  const doneCount = rows.filter(row => row.state === 'done').length;
  const missedCount = rows.filter(row => row.state === 'missed').length;
  return (
    <Row justify="space-between" wrap style={styles.heading}>
      <Typography role="heading" variant="heading">
        {capitalize(formatDay(date))}
      </Typography>
      <Typography variant="detail" color="textMuted">
        {joinDetails(
          doneCount > 0 && `${doneCount} done`,
          missedCount > 0 && `${missedCount} missed`,
        )}
      </Typography>
    </Row>
  );
}

export function HistoryList(): ReactElement {
  const navigation = useNavigation();
  const history = useChecklistHistory();
  const refreshControl = useSyncRefreshControl();
  const items = useMemo(() => history.days?.flatMap(createItems) ?? [], [history.days]);

  function openRecord({ runId }: ChecklistRow): void {
    navigation.navigate('RunRecord', { runId });
  }

  function renderItem({ item }: { item: HistoryItem }): ReactElement {
    if (item.type === 'heading') {
      return <DayHeading {...item.day} />;
    }
    return (
      <ListGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <ChecklistListRow row={item.row} onPress={item.row.overview ? openRecord : undefined} />
      </ListGroupItem>
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={listStyles.scrollContent}>
        <HistoryFooter history={history} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={renderItem}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      // Days from the server load only on request, because they need a connection.
      onEndReached={history.nextPageSource === 'device' ? history.loadNextPage : undefined}
      ListFooterComponent={
        <View style={styles.footer}>
          <HistoryFooter history={history} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.lg },
});
