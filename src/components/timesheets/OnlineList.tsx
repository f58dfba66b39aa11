import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/app/useRefreshControl';
import { getVisibleData, type OnlineQuery } from '../../store/api/onlineQuery';
import { spacing } from '../../styles/metrics';
import { Column } from '../ui/Layout';
import { ListCell } from '../ui/ListCell';
import { ListGroupItem } from '../ui/ListGroup';
import { OnlineContent } from '../ui/OnlineContent';

interface OnlineListProps<Data, Item> {
  /** Null while the filters are invalid. Only they are shown then. */
  query: OnlineQuery<Data> | null;
  /** They stay usable in every state of the query. */
  filters: ReactNode;
  /** What goes above the rows, and the empty state. */
  renderSummary: (data: Data) => ReactNode;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A long list of rows from an online-only query, with pull to refresh. */
export function OnlineList<Data, Item>({
  query,
  filters,
  renderSummary,
  items,
  getKey,
  renderRow,
}: OnlineListProps<Data, Item>): ReactElement {
  const refreshControl = useRefreshControl(() => query?.refetch());
  const hasData = query !== null && getVisibleData(query) !== undefined;

  return (
    <FlashList
      data={hasData ? items : []}
      keyExtractor={getKey}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      ListHeaderComponent={
        <Column style={styles.header}>
          {filters}
          {query && <OnlineContent query={query}>{renderSummary}</OnlineContent>}
        </Column>
      }
      renderItem={({ item, index }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.md },
});
