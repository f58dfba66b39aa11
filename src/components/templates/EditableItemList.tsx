import { type ReactElement, useState } from 'react';
import { ArrowDown } from 'react-native-feather/icons/ArrowDown';
import { ArrowUp } from 'react-native-feather/icons/ArrowUp';
import { Copy } from 'react-native-feather/icons/Copy';
import { FilePlus } from 'react-native-feather/icons/FilePlus';
import { List } from 'react-native-feather/icons/List';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { v4 as uuidV4 } from 'uuid';
import { MAX_TEMPLATE_ITEM_COUNT } from '../../config/limits';
import {
  duplicateItem,
  type MoveDirection,
  moveItem,
  moveSection,
} from '../../domain/templateItemOrder';
import { useToast } from '../../hooks/app/useToast';
import type { TemplateItem } from '../../types/api';
import { formatCount } from '../../utils/text';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { MenuButton } from '../ui/MenuButton';
import { Section } from '../ui/Section';
import { NO_SECTION_LABEL, TemplateItemList } from './TemplateItemList';

interface EditableItemListProps {
  items: TemplateItem[];
  onChange: (items: TemplateItem[]) => void;
  onOpenItem: (item: TemplateItem) => void;
  onImport: () => void;
}

interface MoveButtonsProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (direction: MoveDirection) => void;
}

function MoveButtons({ name, isFirst, isLast, onMove }: MoveButtonsProps): ReactElement {
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={`Move ${name} up`}
        color="primary"
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${name} down`}
        color="primary"
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </>
  );
}

export function EditableItemList({
  items,
  onChange,
  onOpenItem,
  onImport,
}: EditableItemListProps): ReactElement {
  const { showError } = useToast();
  const [isReordering, setIsReordering] = useState(false);
  const [itemToDelete, setItemToDelete] = useState<TemplateItem | null>(null);

  function addCopy(item: TemplateItem): void {
    if (items.length < MAX_TEMPLATE_ITEM_COUNT) {
      onChange(duplicateItem(items, item.id, uuidV4()));
    } else {
      showError(`A checklist can have up to ${MAX_TEMPLATE_ITEM_COUNT} items.`);
    }
  }

  function renderItemMenu(item: TemplateItem): ReactElement {
    const actions = [
      { label: 'Duplicate', icon: Copy, onPress: () => addCopy(item) },
      { label: 'Delete', icon: Trash2, destructive: true, onPress: () => setItemToDelete(item) },
    ];
    return <MenuButton title={item.label} label={`Actions for ${item.label}`} actions={actions} />;
  }

  function renderItemMoveButtons(item: TemplateItem): ReactElement {
    return (
      <MoveButtons
        name={item.label}
        isFirst={item === items[0]}
        isLast={item === items.at(-1)}
        onMove={direction => onChange(moveItem(items, item.id, direction))}
      />
    );
  }

  function renderSectionMoveButtons(section: string | null): ReactElement {
    return (
      <MoveButtons
        name={`section ${section ?? NO_SECTION_LABEL}`}
        isFirst={section === items[0]?.section}
        isLast={section === items.at(-1)?.section}
        onMove={direction => onChange(moveSection(items, section, direction))}
      />
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState
        icon={List}
        title="No items yet"
        message="Add what your team should check: a pass or fail, a reading, a photo, a signature or a scan."
      >
        <Button
          label="Import items"
          variant="secondary"
          icon={FilePlus}
          compact
          onPress={onImport}
        />
      </EmptyState>
    );
  }
  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };
  return (
    <>
      <TemplateItemList
        items={items}
        header={
          <Section
            title={formatCount(items.length, 'item')}
            action={items.length > 1 ? reorderAction : undefined}
          />
        }
        onOpenItem={onOpenItem}
        renderItemControls={isReordering ? renderItemMoveButtons : renderItemMenu}
        renderSectionControls={isReordering ? renderSectionMoveButtons : undefined}
      />
      <ConfirmSheet
        visible={itemToDelete !== null}
        title="Delete this item?"
        message={`“${itemToDelete?.label}” will be left out of new runs. Past answers are kept.`}
        confirmLabel="Delete item"
        onConfirm={() => {
          onChange(items.filter(item => item.id !== itemToDelete?.id));
          setItemToDelete(null);
        }}
        onClose={() => setItemToDelete(null)}
      />
    </>
  );
}
