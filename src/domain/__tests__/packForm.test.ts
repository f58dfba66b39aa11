import { createPackSchema } from '../packForm';

const TODAY = '2026-06-01';

function listInvalidFields(fromDate: string, toDate: string) {
  const { error } = createPackSchema(() => TODAY).safeParse({ siteId: 'site', fromDate, toDate });
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

it.each([
  ['one day', TODAY, TODAY, []],
  ['92 days', '2026-03-02', TODAY, []],
  ['93 days', '2026-03-01', TODAY, ['fromDate']],
  ['a reversed period', TODAY, '2026-05-31', ['fromDate']],
  ['a future last day', TODAY, '2026-06-02', ['toDate']],
])('validates %s', (_, fromDate, toDate, expected) => {
  expect(listInvalidFields(fromDate, toDate)).toEqual(expected);
});
