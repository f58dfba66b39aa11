import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilePlus } from 'react-native-feather/icons/FilePlus';
import { Plus } from 'react-native-feather/icons/Plus';
import { v4 as uuidV4 } from 'uuid';
import { MAX_TEMPLATE_ITEM_COUNT } from '../../config/limits';
import type { Template } from '../../database/schema/templates';
import type { ItemDetails } from '../../domain/templateItemForm';
import { listSectionNames, upsertItem } from '../../domain/templateItemOrder';
import { type OpenItem, useTemplateEditor } from '../../hooks/templates/useTemplateEditor';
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
}

export function TemplateEditor({
  template,
  items: storedItems,
}: TemplateEditorProps): ReactElement {
  const editor = useTemplateEditor(template, storedItems);
  const { draftId, openForm, switchOpenForm, items, setItems, tab, save } = editor;
  const openItem = openForm?.name === 'templateItem' ? openForm.item : null;
  const isOpenItemNew = !items.some(({ id }) => id === openItem?.id);
  const openItemForm = (item: OpenItem): void => switchOpenForm({ name: 'templateItem', item });
  const openImportForm = (): void => switchOpenForm({ name: 'itemImport' });
  const closeForm = (): void => switchOpenForm(null);

  function openNewItem(previousItem?: ItemDetails): void {
    openItemForm({ id: uuidV4(), section: previousItem?.section });
  }

  function saveItem(item: TemplateItem, shouldAddAnother: boolean): void {
    setItems(currentItems => upsertItem(currentItems, item));
    if (shouldAddAnother) {
      openNewItem(item);
    } else {
      closeForm();
    }
  }

  function addImportedItems(importedItems: ItemDetails[]): void {
    setItems(
      importedItems.map(details => ({ ...details, id: uuidV4() })).reduce(upsertItem, items),
    );
    closeForm();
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
      <Row align="stretch" wrap>
        <Button
          variant="secondary"
          disabled={items.length >= MAX_TEMPLATE_ITEM_COUNT}
          style={styles.footerButton}
          {...addProps}
        />
        <Button label="Save template" style={styles.footerButton} {...saveProps} />
      </Row>
    );
  }

  const header = (
    <ScreenHeader
      title={template?.name ?? 'New template'}
      trailing={
        tab === 'items' && items.length > 0 ? (
          <IconButton icon={FilePlus} label="Import items" onPress={openImportForm} />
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
      <View aria-hidden={openForm !== null} style={styles.fill}>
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
              onOpenItem={openItemForm}
              onImport={openImportForm}
            />
          )}
        </Screen>
      </View>
      {openItem && (
        <View style={StyleSheet.absoluteFill}>
          <ItemEditor
            key={openItem.id}
            draftId={draftId}
            title={isOpenItemNew ? `Item ${items.length + 1}` : 'Edit item'}
            item={openItem}
            sectionNames={listSectionNames(items)}
            canAddAnother={isOpenItemNew && items.length + 1 < MAX_TEMPLATE_ITEM_COUNT}
            onSave={(details, shouldAddAnother) =>
              saveItem({ ...openItem, ...details }, shouldAddAnother)
            }
            onClose={closeForm}
          />
        </View>
      )}
      {openForm?.name === 'itemImport' && (
        <View style={StyleSheet.absoluteFill}>
          <ItemImporter
            draftId={draftId}
            existingItemCount={items.length}
            onImport={addImportedItems}
            onClose={closeForm}
          />
        </View>
      )}
      <DiscardChangesSheet guard={editor.guard} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footerButton: { flexGrow: 1 },
});
