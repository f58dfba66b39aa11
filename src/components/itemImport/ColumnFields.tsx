import type { ReactElement } from 'react';
import {
  assignColumn,
  createLayout,
  FIELD_HEADINGS,
  ITEM_FIELDS,
  type ItemField,
  listDataRows,
  MAX_HEADER_ROW_COUNT,
  type SheetRow,
} from '../../domain/itemImport/columns';
import type { ImportOptions } from '../../domain/itemImport/items';
import { ListGroup } from '../ui/ListGroup';
import type { Option } from '../ui/OptionList';
import { SelectField } from '../ui/SelectField';
import { SwitchRow } from '../ui/SwitchRow';

interface ColumnFieldsProps {
  rows: SheetRow[];
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

const MAX_EXAMPLE_LENGTH = 60;

const FIELD_OPTIONS: Option<ItemField | null>[] = [
  ...ITEM_FIELDS.map(field => ({ value: field, label: FIELD_HEADINGS[field][0] })),
  { value: null, label: 'Leave out' },
];

function shortenText(text: string): string {
  return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

export function ColumnFields({ rows, options, onChange }: ColumnFieldsProps): ReactElement {
  const { headerRowNumber, mapping } = options;
  const headings = rows.find(row => row.number === headerRowNumber)?.cells ?? [];
  const dataRows = listDataRows(rows, headerRowNumber);
  const headerOptions: Option<number | null>[] = [
    { value: null, label: 'No headings', description: 'The items start in the first row' },
    ...rows.slice(0, MAX_HEADER_ROW_COUNT).map(row => ({
      value: row.number,
      label: `Row ${row.number}`,
      description: shortenText(row.cells.join(', ')),
    })),
  ];

  function renderColumn(field: ItemField | null, index: number): ReactElement | null {
    const example = dataRows.map(row => String(row.cells[index] ?? '')).find(Boolean);
    if (example === undefined) {
      return null;
    }
    return (
      <SelectField
        key={index}
        label={
          headings[index]
            ? `Column “${shortenText(String(headings[index]))}”`
            : `Column ${index + 1}`
        }
        hint={`For example: ${shortenText(example)}`}
        options={FIELD_OPTIONS}
        value={field}
        onChange={newField =>
          onChange({ ...options, mapping: assignColumn(mapping, index, newField) })
        }
      />
    );
  }

  return (
    <>
      <SelectField
        label="Row with the headings"
        options={headerOptions}
        value={headerRowNumber}
        onChange={rowNumber => onChange({ ...options, ...createLayout(rows, rowNumber) })}
      />
      {mapping.map(renderColumn)}
      {mapping.includes('section') && (
        <ListGroup>
          <SwitchRow
            title="Sections continue"
            subtitle="A blank section repeats the one above"
            value={options.continuesSections}
            onChange={continuesSections => onChange({ ...options, continuesSections })}
          />
        </ListGroup>
      )}
    </>
  );
}
