import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import type { Worksheet } from '../../domain/itemImport/items';
import type { ItemDetails } from '../../domain/templateItemForm';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useDraft } from '../../hooks/app/useDraft';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SelectField } from '../ui/SelectField';
import { ImportPreview } from './ImportPreview';
import { ImportSource } from './ImportSource';

interface ItemImporterProps {
  draftId: string;
  existingItemCount: number;
  onImport: (items: ItemDetails[]) => void;
  onClose: () => void;
}

/** Reads a file or pasted text, then previews its items until the user confirms them. */
export function ItemImporter({
  draftId,
  existingItemCount,
  onImport,
  onClose,
}: ItemImporterProps): ReactElement {
  const [pastedText, setPastedText] = useState('');
  useDraft('itemImport', draftId, { changes: pastedText || null, restore: setPastedText });
  const [sheets, setSheets] = useState<Worksheet[]>([]);
  const [sheetIndex, setSheetIndex] = useState(0);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const sheet = sheets[sheetIndex];

  function goBack(): void {
    if (sheet) {
      setSheets([]);
      setSheetIndex(0);
    } else if (pastedText.trim()) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }
  const isFocused = useIsFocused();
  useBackButton(goBack, isFocused);

  if (!sheet) {
    return (
      <>
        <ImportSource
          pastedText={pastedText}
          onChangeText={setPastedText}
          onRead={setSheets}
          onClose={goBack}
        />
        <ConfirmSheet
          visible={isConfirmingClose}
          title="Discard these items?"
          message="They have not been added to the checklist."
          confirmLabel="Discard items"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      </>
    );
  }
  const sheetField = sheets.length > 1 && (
    <SelectField
      label="Sheet"
      options={sheets.map(({ name }, index) => ({ value: index, label: name }))}
      value={sheetIndex}
      onChange={setSheetIndex}
    />
  );
  return (
    <ImportPreview
      key={sheetIndex}
      sheet={sheet}
      sheetField={sheetField}
      existingItemCount={existingItemCount}
      onImport={onImport}
      onBack={goBack}
    />
  );
}
