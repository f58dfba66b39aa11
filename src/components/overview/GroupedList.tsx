import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { type RefreshControlProps, StyleSheet } from 'react-native';
import { spacing } from '../../styles/metrics';
import { KeyboardPaddedScrollView } from '../ui/KeyboardPaddedScrollView';
import { Column, Row } from '../ui/Layout';
import { ListCell } from '../ui/ListCell';
import { ListGroupItem } from '../ui/ListGroup';
import { Typography } from '../ui/Typography';

export interface ItemGroup<Item> {
  key: string;
  title: string;
  detail: string;
  items: Item[];
}

interface GroupedListProps<Item> {
  groups: ItemGroup<Item>[];
  renderRow: (item: Item) => ReactElement;
  header: ReactNode;
  footer?: ReactElement;
  refreshControl: ReactElement<RefreshControlProps>;
}

/** A virtualised list of titled, outlined groups. */
export function GroupedList<Item extends { id: string }>({
  groups,
  renderRow,
  header,
  footer,
  refreshControl,
}: GroupedListProps<Item>): ReactElement {
  const rows = groups.flatMap(group => group.items.map((item, index) => ({ group, item, index })));
  return (
    <FlashList
      data={rows}
      keyExtractor={({ group, item }) => `${group.key}:${item.id}`}
      renderScrollComponent={KeyboardPaddedScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      CellRendererComponent={ListCell}
      ListHeaderComponent={<Column gap="lg">{header}</Column>}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { group, item, index } }) => (
        <>
          {index === 0 && (
            <Row style={styles.heading}>
              <Typography role="heading" variant="heading" style={styles.title}>
                {group.title}
              </Typography>
              <Typography variant="label" color="textMuted">
                {group.detail}
              </Typography>
            </Row>
          )}
          <ListGroupItem isFirst={index === 0} isLast={index === group.items.length - 1}>
            {renderRow(item)}
          </ListGroupItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  title: { flex: 1 },
  footer: { paddingTop: spacing.lg },
});
