import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { Info } from 'react-native-feather/icons/Info';
import { Plus } from 'react-native-feather/icons/Plus';
import { RotateCcw } from 'react-native-feather/icons/RotateCcw';
import { MAX_TEMPLATE_ITEM_COUNT } from '../../config/limits';
import { detectLayout } from '../../domain/itemImport/columns';
import { convertSheet, type ImportOptions, type Worksheet } from '../../domain/itemImport/items';
import type { ItemDetails } from '../../domain/templateItemForm';
import { formatCount } from '../../utils/text';
import { TemplateItemList } from '../templates/TemplateItemList';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ColumnFields } from './ColumnFields';
import { ImportProblems } from './ImportProblems';

interface ImportPreviewProps {
  sheet: Worksheet;
  /** Chooses another sheet of the workbook. */
  sheetField: ReactNode;
  existingItemCount: number;
  onImport: (items: ItemDetails[]) => void;
  onBack: () => void;
}

function getImportError(
  options: ImportOptions,
  itemCount: number,
  existingItemCount: number,
): string | null {
  if (!options.mapping.includes('label')) {
    return 'Choose which column says what to check.';
  }
  const totalCount = itemCount + existingItemCount;
  return totalCount > MAX_TEMPLATE_ITEM_COUNT
    ? `A checklist can have up to ${MAX_TEMPLATE_ITEM_COUNT} items, and this would make ${totalCount}.`
    : null;
}

export function ImportPreview({
  sheet,
  sheetField,
  existingItemCount,
  onImport,
  onBack,
}: ImportPreviewProps): ReactElement {
  const [options, setOptions] = useState<ImportOptions>(() => ({
    ...detectLayout(sheet.rows),
    continuesSections: true,
  }));
  const [tab, setTab] = useState<'columns' | 'items'>(
    options.mapping.length > 1 || sheetField ? 'columns' : 'items',
  );
  const { items, problems } = useMemo(() => convertSheet(sheet, options), [sheet, options]);
  const importError = getImportError(options, items.length, existingItemCount);
  const errorBanner = importError && <ErrorBanner message={importError} />;
  const isReady = importError === null && problems.length === 0 && items.length > 0;

  const header = (
    <ScreenHeader title="Check the import" onLeadingPress={onBack}>
      <SegmentedControl
        label="Import"
        options={[
          { value: 'columns', label: 'Columns' },
          {
            value: 'items',
            label:
              problems.length > 0
                ? formatCount(problems.length, 'problem')
                : `Items ${items.length}`,
          },
        ]}
        value={tab}
        onChange={setTab}
      />
    </ScreenHeader>
  );

  if (tab === 'columns') {
    return (
      <Screen
        header={header}
        footer={<Button label="Confirm columns" arrow onPress={() => setTab('items')} />}
      >
        {errorBanner || <Banner icon={Info} message="Check what each column means." />}
        {sheetField}
        <ColumnFields rows={sheet.rows} options={options} onChange={setOptions} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      scrollable={false}
      footer={
        isReady ? (
          <Button
            label={`Add ${formatCount(items.length, 'item')}`}
            icon={Plus}
            onPress={() => onImport(items)}
          />
        ) : (
          <Button label="Import again" icon={RotateCcw} onPress={onBack} />
        )
      }
    >
      <TemplateItemList
        items={items.map((item, index) => ({ ...item, id: String(index) }))}
        header={
          <Column>
            {errorBanner}
            {problems.length > 0 && !importError && <ImportProblems problems={problems} />}
            {isReady && (
              <Banner
                icon={Info}
                message="You can edit these after adding them. Nothing is saved until you save the template."
              />
            )}
            {items.length + problems.length === 0 && !importError && (
              <Banner
                tone="warning"
                icon={AlertCircle}
                message="There are no items below the headings."
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
