import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/metrics';
import type { TemplateItem } from '../../types/api';
import { Row } from '../ui/Layout';
import { ListGroupItem } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Typography } from '../ui/Typography';
import { describeItem, ITEM_KIND_DISPLAY } from './templateText';

interface TemplateItemListProps {
  items: TemplateItem[];
  header: ReactElement;
  onOpenItem?: (item: TemplateItem) => void;
  renderItemControls?: (item: TemplateItem) => ReactNode;
  renderSectionControls?: (section: string | null) => ReactNode;
}

export const NO_SECTION_LABEL = 'No section';

export function TemplateItemList({
  items,
  header,
  onOpenItem,
  renderItemControls,
  renderSectionControls,
}: TemplateItemListProps): ReactElement {
  const hasSections = items.some(item => item.section !== null);

  function renderItem({ item, index }: { item: TemplateItem; index: number }): ReactElement {
    const isFirst = items[index - 1]?.section !== item.section;
    const isLast = items[index + 1]?.section !== item.section;
    return (
      <View style={isLast && styles.sectionEnd}>
        {isFirst && hasSections && (
          <Row gap="none" style={styles.sectionHeader}>
            <Typography role="heading" variant="overline" color="textMuted" style={styles.fill}>
              {item.section ?? NO_SECTION_LABEL}
            </Typography>
            {renderSectionControls?.(item.section)}
          </Row>
        )}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <Row gap="none">
            <View style={styles.fill}>
              <ListRow
                icon={ITEM_KIND_DISPLAY[item.kind].icon}
                tone={item.critical ? 'danger' : 'primary'}
                title={item.label}
                subtitle={describeItem(item)}
                trailing={null}
                onPress={onOpenItem && (() => onOpenItem(item))}
              />
            </View>
            {renderItemControls?.(item)}
          </Row>
        </ListGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  sectionHeader: { paddingBottom: spacing.sm },
  sectionEnd: { paddingBottom: spacing.lg },
  fill: { flex: 1 },
});
