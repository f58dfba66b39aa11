import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Search } from 'react-native-feather/icons/Search';
import { spacing } from '../../styles/metrics';
import { includesSearchText } from '../../utils/text';
import { EmptyState } from '../ui/EmptyState';
import { KeyboardPaddedScrollView } from '../ui/KeyboardPaddedScrollView';
import { ListGroupItem } from '../ui/ListGroup';
import { MIN_SEARCHABLE_ITEM_COUNT, SearchField } from '../ui/SearchField';

interface SearchableListProps<Item> {
  items: readonly Item[];
  searchLabel: string;
  /** The number of items from which the search field shows. */
  minSearchableCount?: number;
  /** Scrolls with the rows. */
  header?: ReactElement;
  getKey: (item: Item) => string;
  getSearchText: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** One outlined group of rows, which gets a search field once it is long. */
export function SearchableList<Item>({
  items,
  searchLabel,
  minSearchableCount = MIN_SEARCHABLE_ITEM_COUNT,
  header,
  getKey,
  getSearchText,
  renderRow,
}: SearchableListProps<Item>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = items.filter(item => includesSearchText(getSearchText(item), searchText));
  const isSearchable = items.length >= minSearchableCount || searchText !== '';
  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlashList
        data={matches}
        keyExtractor={getKey}
        renderScrollComponent={KeyboardPaddedScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderRow(item)}
          </ListGroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon={Search} title="Nothing matches" message="Try a different name." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  content: { padding: spacing.lg },
});
