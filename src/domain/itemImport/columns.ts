import type { Schemas } from '../../types/api';
import type { ItemFormValues } from '../templateItemForm';

export type SheetRow = Schemas['SheetRow'];
export type ItemField = keyof ItemFormValues;

/** The item field that each column holds, by column index. Null leaves the column out. */
export type ColumnMapping = (ItemField | null)[];

export interface SheetLayout {
  /** Null when the items start in the first row. */
  headerRowNumber: number | null;
  mapping: ColumnMapping;
}

/** Each field's name on screen, then the other headings that people give its column. */
export const FIELD_HEADINGS: Record<ItemField, [string, ...string[]]> = {
  label: [
    'What to check',
    'label',
    'item',
    'items',
    'item label',
    'item name',
    'check',
    'checks',
    'checklist item',
    'question',
    'task',
    'name',
  ],
  kind: ['Answer type', 'kind', 'type', 'item type', 'response type', 'answer'],
  section: ['Section', 'area', 'category', 'group'],
  guidance: ['Guidance', 'instructions', 'help', 'notes', 'description'],
  required: ['Required', 'mandatory'],
  critical: ['Critical'],
  safetyCritical: ['Safety-critical', 'critical safety'],
  min: ['Minimum', 'min', 'min value', 'lower limit'],
  max: ['Maximum', 'max', 'max value', 'upper limit'],
  unit: ['Unit', 'units'],
  expectedCode: ['Expected code', 'code', 'barcode', 'qr code'],
};

export const ITEM_FIELDS = Object.keys(FIELD_HEADINGS) as ItemField[];

/** The number of leading rows among which the headings are looked for. */
export const MAX_HEADER_ROW_COUNT = 20;

/** Drops letter case, spaces, punctuation and a bracketed remark, as in "Max (°C)". */
function normalizeWord(text: string | number): string {
  return String(text)
    .toLowerCase()
    .replace(/\(.*\)|[\s_\-/.:?*]/g, '');
}

export function findByWord<Key extends string>(
  wordsByKey: Record<Key, string[]>,
  text: string | number,
): Key | undefined {
  const word = normalizeWord(text);
  return (Object.keys(wordsByKey) as Key[]).find(key =>
    wordsByKey[key].some(other => normalizeWord(other) === word),
  );
}

function mapHeadings(row: SheetRow): ColumnMapping {
  const fields = row.cells.map(cell => findByWord(FIELD_HEADINGS, cell) ?? null);
  return fields.map((field, index) => (fields.indexOf(field) === index ? field : null));
}

function countHeadings(row: SheetRow): number {
  return mapHeadings(row).filter(Boolean).length;
}

/** A divider such as "-----" or a Markdown code fence. */
function isSeparatorRow(row: SheetRow): boolean {
  return row.cells.every(cell => /^[-=_*`\s]*$/.test(String(cell)));
}

export function listDataRows(
  rows: readonly SheetRow[],
  headerRowNumber: number | null,
): SheetRow[] {
  return rows.filter(row => row.number > (headerRowNumber ?? 0) && !isSeparatorRow(row));
}

/** With no heading for the label, the first other column that holds words is taken for it. */
export function createLayout(
  rows: readonly SheetRow[],
  headerRowNumber: number | null,
): SheetLayout {
  const headerRow = rows.find(row => row.number === headerRowNumber);
  const headings = headerRow ? mapHeadings(headerRow) : [];
  const dataRows = listDataRows(rows, headerRowNumber);
  const columnCount = Math.max(headings.length, ...dataRows.map(row => row.cells.length));
  const mapping = Array.from({ length: columnCount }, (_, index) => headings[index] ?? null);
  const wordColumnIndex = mapping.findIndex(
    (field, index) =>
      field === null && dataRows.some(row => /[^\d\s.,]/.test(String(row.cells[index] ?? ''))),
  );
  if (!mapping.includes('label') && wordColumnIndex >= 0) {
    mapping[wordColumnIndex] = 'label';
  }
  return { headerRowNumber, mapping };
}

/** Takes the row with the most known headings, so that a title above it is passed over. */
export function detectLayout(rows: readonly SheetRow[]): SheetLayout {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .filter(row => countHeadings(row) >= 2 || mapHeadings(row).includes('label'));
  const maxHeadingCount = Math.max(...candidates.map(countHeadings));
  const headerRow = candidates.find(row => countHeadings(row) === maxHeadingCount);
  return createLayout(rows, headerRow?.number ?? null);
}

/** Gives `field` to one column, and takes it from any other. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ItemField | null,
): ColumnMapping {
  return mapping.map((otherField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return otherField === field ? null : otherField;
  });
}
