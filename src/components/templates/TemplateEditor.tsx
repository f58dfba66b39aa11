import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Download } from 'react-native-feather/icons/Download';
import { Plus } from 'react-native-feather/icons/Plus';
import { v4 as uuidV4 } from 'uuid';
import { MAX_TEMPLATE_ITEM_COUNT } from '../../config/limits';
import type { Template } from '../../database/schema/templates';
import type { ItemDetails } from '../../domain/templateItemForm';
import { listSectionNames, upsertItem } from '../../domain/templateItemOrder';
import { useTemplateEditor } from '../../hooks/templates/useTemplateEditor';
import type { UnsavedTemplate } from '../../services/unsavedTemplates';
import type { TemplateItem } from '../../types/api';
import { ItemImporter } from '../itemImport/ItemImporter';
import { Button } from '../ui/Button';
import { DiscardChangesSheet } from '../ui/DiscardChangesSheet';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { DuplicateTemplateButton } from './DuplicateTemplateButton';
import { EditableItemList } from './EditableItemList';
import { ItemEditor } from './ItemEditor';
import { TemplateDetailsFields } from './TemplateDetailsFields';

interface TemplateEditorProps {
  /** Without one, the editor creates a template. */
  template?: Template;
  items: TemplateItem[];
  /** What an earlier visit left when the app's process ended. */
  unsavedChanges: UnsavedTemplate | null;
}

type OpenItem = Pick<TemplateItem, 'id'> & Partial<ItemDetails>;

export function TemplateEditor({
  template,
  items: storedItems,
  unsavedChanges,
}: TemplateEditorProps): ReactElement {
  const [openItem, setOpenItem] = useState<OpenItem | null>(null);
  const [isImporting, setIsImporting] = useState(false);
  const isCovered = openItem !== null || isImporting;
  const editor = useTemplateEditor(template, storedItems, unsavedChanges, isCovered);
  const { items, setItems, tab, save } = editor;
  const isOpenItemNew = !items.some(({ id }) => id === openItem?.id);

  function openNewItem(previousItem?: ItemDetails): void {
    setOpenItem({ id: uuidV4(), section: previousItem?.section });
  }

  function saveItem(item: TemplateItem, shouldAddAnother: boolean): void {
    setItems(currentItems => upsertItem(currentItems, item));
    if (shouldAddAnother) {
      openNewItem(item);
    } else {
      setOpenItem(null);
    }
  }

  function addImportedItems(importedItems: ItemDetails[]): void {
    setItems(
      importedItems.map(details => ({ ...details, id: uuidV4() })).reduce(upsertItem, items),
    );
    setIsImporting(false);
  }

  function renderFooter(): ReactElement {
    const saveProps = { loading: save.isRunning, onPress: save.run };
    const addProps = { label: 'Add item', icon: Plus, onPress: () => openNewItem(items.at(-1)) };
    if (items.length === 0) {
      return tab === 'details' ? (
        <Button label="Continue to items" arrow onPress={editor.continueToItems} />
      ) : (
        <Button {...addProps} />
      );
    }
    if (tab === 'details') {
      return <Button label="Save template" {...saveProps} />;
    }
    return (
      <Row align="stretch">
        <Button
          variant="secondary"
          disabled={items.length >= MAX_TEMPLATE_ITEM_COUNT}
          style={styles.fill}
          {...addProps}
        />
        <Button label="Save template" style={styles.fill} {...saveProps} />
      </Row>
    );
  }

  const header = (
    <ScreenHeader
      title={template?.name ?? 'New template'}
      trailing={
        tab === 'items' && items.length > 0 ? (
          <IconButton icon={Download} label="Import items" onPress={() => setIsImporting(true)} />
        ) : (
          template && <DuplicateTemplateButton template={template} />
        )
      }
    >
      <SegmentedControl
        label="Template"
        options={[
          { value: 'details', label: 'Details' },
          { value: 'items', label: items.length > 0 ? `Items ${items.length}` : 'Items' },
        ]}
        value={tab}
        onChange={editor.setTab}
      />
    </ScreenHeader>
  );

  // The item form covers the list instead of replacing it, so the list keeps its scroll position.
  return (
    <View style={styles.fill}>
      <View aria-hidden={isCovered} style={styles.fill}>
        <Screen
          header={header}
          footer={renderFooter()}
          scrollable={tab === 'details' || items.length === 0}
        >
          {tab === 'details' ? (
            <TemplateDetailsFields control={editor.control} />
          ) : (
            <EditableItemList
              items={items}
              onChange={setItems}
              onOpenItem={setOpenItem}
              onImport={() => setIsImporting(true)}
            />
          )}
        </Screen>
      </View>
      {openItem && (
        <View style={StyleSheet.absoluteFill}>
          <ItemEditor
            key={openItem.id}
            title={isOpenItemNew ? `Item ${items.length + 1}` : 'Edit item'}
            item={openItem}
            sectionNames={listSectionNames(items)}
            canAddAnother={isOpenItemNew && items.length + 1 < MAX_TEMPLATE_ITEM_COUNT}
            onSave={(details, shouldAddAnother) =>
              saveItem({ ...openItem, ...details }, shouldAddAnother)
            }
            onClose={() => setOpenItem(null)}
          />
        </View>
      )}
      {isImporting && (
        <View style={StyleSheet.absoluteFill}>
          <ItemImporter
            existingItemCount={items.length}
            onImport={addImportedItems}
            onClose={() => setIsImporting(false)}
          />
        </View>
      )}
      <DiscardChangesSheet guard={editor.guard} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
