import { parseDecimal } from '../decimal';

it.each([
  ['5,9', 5.9],
  ['5.9', 5.9],
  ['0', 0],
  ['-0', 0],
  ['-18', -18],
  ['\u221218', -18],
  [' 4 ', 4],
  ['.5', 0.5],
  ['4.', 4],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

it.each(['', '-', '.', '4..5', '1.234,5', '0x10', '1e3', 'Infinity', '4 5'])(
  'refuses "%s"',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);
