import { assignColumn, detectLayout } from '../itemImport/columns';
import { convertSheet, parsePastedText } from '../itemImport/items';

function importSheet(sheet) {
  return convertSheet(sheet, { ...detectLayout(sheet.rows), continuesSections: true });
}

function importRows(...cellRows: (string | number)[][]) {
  const rows = cellRows.map((cells, index) => ({ number: index + 1, cells }));
  return importSheet({ name: '', rows, malformedRowNumber: null, uncalculatedRowNumber: null });
}

const FRIDGE = { label: 'Dairy fridge', kind: 'number', min: 0, max: 5.5, critical: true };

it.each([
  [
    'plain headings',
    [
      ['label', 'kind', 'min', 'max', 'critical'],
      ['Dairy fridge', 'number', '0', '5.5', 'true'],
    ],
  ],
  [
    'other letter case and a decimal comma',
    [
      ['ITEM', 'Type', 'Min (°C)', 'MAX', 'Critical?'],
      ['Dairy fridge', 'NUMBER', '0', '5,5', 'Yes'],
    ],
  ],
  [
    'a title above the headings',
    [['Opening checks'], ['Item', 'Min', 'Max', 'Critical'], ['Dairy fridge', 0, 5.5, 'x']],
  ],
  [
    'a numbering column and an unknown label heading',
    [
      ['No.', 'Point', 'Min', 'Max', 'Critical'],
      [1, 'Dairy fridge', 0, 5.5, 'Y'],
    ],
  ],
])('reads the same item from %s', (_, rows) => {
  expect(importRows(...rows)).toMatchObject({ items: [FRIDGE], problems: [] });
});

it('reads a pasted line as a required pass or fail item', () => {
  const { items } = importSheet(parsePastedText('Sweep, then mop'));

  expect(items).toMatchObject([{ label: 'Sweep, then mop', kind: 'passfail', required: true }]);
});

it.each(['-----', '```'])('skips the separator line %s', separator => {
  const { items } = importSheet(parsePastedText(`Sweep\n${separator}\nMop`));

  expect(items.map(item => item.label)).toEqual(['Sweep', 'Mop']);
});

it('removes only the list markers of pasted lines', () => {
  const { items } = importSheet(
    parsePastedText('1. Sweep\r\n\r\n• Empty the bins\n-18 is the freezer limit'),
  );

  expect(items.map(item => item.label)).toEqual([
    'Sweep',
    'Empty the bins',
    '-18 is the freezer limit',
  ]);
});

it('gives items the section of the heading row above them', () => {
  const { items } = importRows(['Section', 'Item'], ['Chillers'], ['', 'Doors close']);

  expect(items).toMatchObject([{ section: 'Chillers', label: 'Doors close' }]);
});

it('makes a safety-critical item critical', () => {
  const { items } = importRows(['Item', 'Safety critical'], ['Fire exit', 'yes']);

  expect(items).toMatchObject([{ critical: true, safetyCritical: true }]);
});

it.each(['-2.55E+01', '-2,55E+01', '-２５.５'])('reads the limit %s as -25.5', text => {
  expect(importRows(['Item', 'Min'], ['Freezer', text]).items).toMatchObject([{ min: -25.5 }]);
});

it('accepts three decimals in a cell that is stored as a number', () => {
  expect(importRows(['Item', 'Max'], ['Weight', 1.125]).items).toMatchObject([{ max: 1.125 }]);
});

it.each([
  [
    ['Item', 'Max'],
    ['Weight', '1,000'],
    'Maximum “1,000” can be read in two ways. Write 1000 or 1.0000.',
  ],
  [
    ['Item', 'Max'],
    ['Fridge', '5 °C'],
    'Maximum “5 °C” is not a plain number. Write it like 5 or -18.5.',
  ],
  [['Item', 'Min', 'Max'], ['Fridge', 5, 0], 'The maximum cannot be below the minimum.'],
  [['Item', 'Critical'], ['Exit', 'maybe'], 'Critical “maybe” is not clear. Write yes or no.'],
  [['Item', 'Type', 'Max'], ['Fridge', 'text', 5], 'Only a number item can have limits.'],
  [
    ['Item', 'Type', 'Critical'],
    ['Front', 'photo', 'yes'],
    'A photo item cannot fail, so it cannot be critical.',
  ],
  [['Item', 'Type'], ['', 'photo'], 'It does not say what to check.'],
  [['Item', 'Type'], ['x'.repeat(201), 'photo'], 'What to check is longer than 200 characters.'],
  [
    ['Item', 'Barcode'],
    ['Tag', '5.00E+12'],
    expect.stringContaining('was shortened by the spreadsheet'),
  ],
])('names the row and the cause for %j with %j', (headings, cells, message) => {
  expect(importRows(headings, cells).problems).toEqual([{ rowNumber: 2, message }]);
});

it('takes a field from its earlier column when another is given it', () => {
  expect(assignColumn(['label', null], 1, 'label')).toEqual([null, 'label']);
});

it('names the row of a formula that has no stored result', () => {
  const sheet = { ...parsePastedText('Dairy fridge\nFreezer'), uncalculatedRowNumber: 2 };

  expect(importSheet(sheet).problems).toEqual([
    { rowNumber: 2, message: expect.stringContaining('formula has no saved result') },
  ]);
});
