import { parseDecimal } from '../decimal';
import type { ItemFormValues } from '../templateItemForm';
import { findByWord, type ItemField } from './columns';

type Cell = string | number;

/** A cell's value for the item form, or why it has none, in the user's words. */
export type CellReading = { value: string | boolean } | { problem: string };

const KIND_WORDS: Record<ItemFormValues['kind'], string[]> = {
  passfail: [
    'pass/fail',
    'pass or fail',
    'pass/fail/NA',
    'yes/no',
    'yes or no',
    'y/n',
    'check',
    'checkbox',
    'tick',
  ],
  number: ['number', 'numeric', 'reading', 'temperature'],
  text: ['text', 'free text', 'note', 'comment'],
  photo: ['photo', 'picture', 'image'],
  signature: ['signature', 'sign', 'sign-off'],
  scan: ['scan', 'barcode', 'qr', 'qr code'],
};

const SWITCH_WORDS = {
  on: ['yes', 'y', 'true', '1', 'x', '✓', '✔'],
  off: ['no', 'n', 'false', '0', '-'],
};

// "1,000" and "1.000" are a thousand in one country and one in another.
const AMBIGUOUS_NUMBER_PATTERN = /^[-+\u2212]?[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC_NOTATION_PATTERN = /^-?\d([.,]\d+)?e[+-]\d+$/i;
// A spreadsheet keeps 15 digits of a number.
const MAX_EXACT_NUMBER = 1e15;

function readKind(cell: Cell): CellReading {
  const kind = findByWord(KIND_WORDS, cell);
  return kind
    ? { value: kind }
    : { problem: 'is not known. Use pass or fail, number, text, photo, signature or scan.' };
}

function readSwitch(cell: Cell): CellReading {
  const switchState = findByWord(SWITCH_WORDS, cell);
  return switchState
    ? { value: switchState === 'on' }
    : { problem: 'is not clear. Write yes or no.' };
}

function readLimit(cell: Cell): CellReading {
  const text = String(cell).normalize('NFKC');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return { value: String(Number(text.replace(',', '.'))) };
  }
  if (typeof cell === 'string' && AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    const [whole, decimal] = [text.replace(/[.,]/, ''), `${text.replace(',', '.')}0`];
    return { problem: `can be read in two ways. Write ${whole} or ${decimal}.` };
  }
  return parseDecimal(text) === null
    ? { problem: 'is not a plain number. Write it like 5 or -18.5.' }
    : { value: text };
}

function readCode(cell: Cell): CellReading {
  const hasLostDigits =
    typeof cell === 'number' ? cell >= MAX_EXACT_NUMBER : SCIENTIFIC_NOTATION_PATTERN.test(cell);
  return hasLostDigits
    ? { problem: 'was shortened by the spreadsheet. Format the column as text and enter it again.' }
    : { value: String(cell) };
}

/** Reads a cell that is not blank. */
export function readCell(field: ItemField, cell: Cell): CellReading {
  switch (field) {
    case 'kind':
      return readKind(cell);
    case 'required':
    case 'critical':
    case 'safetyCritical':
      return readSwitch(cell);
    case 'min':
    case 'max':
      return readLimit(cell);
    case 'expectedCode':
      return readCode(cell);
    case 'guidance':
      return { value: String(cell).replace(/\r\n?/g, '\n') };
    default:
      return { value: String(cell).replace(/\s+/g, ' ') };
  }
}
