import type { z } from 'zod';
import type { Schemas } from '../../types/api';
import {
  canBeCritical,
  createItemFormValues,
  type ItemDetails,
  itemFormSchema,
  type ItemFormValues,
} from '../templateItemForm';
import { readCell } from './cells';
import {
  FIELD_HEADINGS,
  type ItemField,
  listDataRows,
  type SheetLayout,
  type SheetRow,
} from './columns';

export type Worksheet = Schemas['Sheet'];

export interface RowProblem {
  rowNumber: number;
  message: string;
}

export interface ImportedItems {
  items: ItemDetails[];
  problems: RowProblem[];
}

export interface ImportOptions extends SheetLayout {
  /** A blank section repeats the one above, as merged cells and heading rows intend. */
  continuesSections: boolean;
}

type RowValues = Partial<ItemFormValues>;

const LIST_MARKER_PATTERN = /^([-*•☐]|\d{1,3}[.)])\s+/;

/** One item per line. Cells copied from a spreadsheet arrive separated by tabs. */
export function parsePastedText(text: string): Worksheet {
  const rows = text.split(/\r\n|\r|\n/).map((line, index) => ({
    number: index + 1,
    cells: line.split('\t').map(cell => cell.trim().replace(LIST_MARKER_PATTERN, '')),
  }));
  return {
    name: '',
    rows: rows.filter(row => row.cells.some(Boolean)),
    malformedRowNumber: null,
    uncalculatedRowNumber: null,
  };
}

function readRow(
  row: SheetRow,
  mapping: SheetLayout['mapping'],
): { values: RowValues; messages: string[] } {
  const values: RowValues = {};
  const messages: string[] = [];
  row.cells.forEach((cell, index) => {
    const field = mapping[index];
    if (!field || cell === '') {
      return;
    }
    const reading = readCell(field, cell);
    if ('problem' in reading) {
      messages.push(`${FIELD_HEADINGS[field][0]} “${cell}” ${reading.problem}`);
    } else {
      Object.assign(values, { [field]: reading.value });
    }
  });
  return { values, messages };
}

function inferKind(values: RowValues): ItemFormValues['kind'] {
  if (values.min || values.max || values.unit) {
    return 'number';
  }
  return values.expectedCode ? 'scan' : 'passfail';
}

/** The item form drops these values silently, which an import must not. */
function listKindConflicts(values: ItemFormValues): string[] {
  return [
    values.kind !== 'number' && (values.min || values.max) && 'Only a number item can have limits.',
    values.kind !== 'scan' && values.expectedCode && 'Only a scan item can have an expected code.',
    values.critical &&
      !canBeCritical(values.kind) &&
      `A ${values.kind} item cannot fail, so it cannot be critical.`,
  ].filter((message): message is string => Boolean(message));
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const field = issue.path[0] as ItemField;
  if (issue.code === 'too_big') {
    return `${FIELD_HEADINGS[field][0]} is longer than ${issue.maximum} characters.`;
  }
  return field === 'label' ? 'It does not say what to check.' : `${issue.message}.`;
}

function convertValues(rowValues: RowValues): ItemDetails | string[] {
  const values = { ...createItemFormValues({}), kind: inferKind(rowValues), ...rowValues };
  values.critical ||= values.safetyCritical;
  const result = itemFormSchema.safeParse(values);
  const messages = [
    ...listKindConflicts(values),
    ...(result.error?.issues.map(describeIssue) ?? []),
  ];
  return result.success && messages.length === 0 ? result.data : messages;
}

export function convertSheet(sheet: Worksheet, options: ImportOptions): ImportedItems {
  const items: ItemDetails[] = [];
  const problems: RowProblem[] = [];
  let previousSection = '';

  for (const row of listDataRows(sheet.rows, options.headerRowNumber)) {
    const { values, messages } = readRow(row, options.mapping);
    const section = values.section ?? (options.continuesSections ? previousSection : '');
    previousSection = section;
    const holdsNoItem =
      messages.length === 0 && Object.keys(values).every(field => field === 'section');
    if (holdsNoItem) {
      continue;
    }
    const result = messages.length > 0 ? messages : convertValues({ ...values, section });
    if (Array.isArray(result)) {
      problems.push(...result.map(message => ({ rowNumber: row.number, message })));
    } else {
      items.push(result);
    }
  }
  if (sheet.malformedRowNumber !== null) {
    const message = 'A quotation mark is out of place, so the file cannot be read from here on.';
    problems.push({ rowNumber: sheet.malformedRowNumber, message });
  }
  if (sheet.uncalculatedRowNumber !== null) {
    const message =
      'A formula has no saved result. Open the file in a spreadsheet program and save it again.';
    problems.push({ rowNumber: sheet.uncalculatedRowNumber, message });
  }
  return { items, problems };
}
