import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { AnswerDrafts, RunFormRow } from '../../database/projections/runForm';
import { sizes, spacing } from '../../styles/metrics';
import { Column } from '../ui/Layout';
import { Typography } from '../ui/Typography';
import { ItemCard } from './ItemCard';

interface ItemListProps {
  rows: RunFormRow[];
  drafts: AnswerDrafts;
  showsProblems: boolean;
  ref: Ref<FlashListRef<RunFormRow>>;
}

// Clears the Complete button above the keyboard, and leaves room for a verdict under the field.
const KEYBOARD_CLEARANCE = 3 * sizes.button;

function ScrollContainer(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

export function ItemList({ rows, drafts, showsProblems, ref }: ItemListProps): ReactElement {
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={({ target }) => target.item.id}
      renderScrollComponent={ScrollContainer}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) => (
        <Column style={styles.row}>
          {row.sectionTitle ? (
            <Typography role="heading" variant="overline" color="textMuted" style={styles.section}>
              {row.sectionTitle}
            </Typography>
          ) : null}
          {/* The key stops a recycled cell from carrying typed text or focus to another item. */}
          <ItemCard
            key={row.target.item.id}
            row={row}
            draft={drafts[row.target.item.id]}
            showsProblems={showsProblems}
          />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  row: { paddingTop: spacing.md },
  section: { marginTop: spacing.xs },
});
