import { openSqlDriver } from '../sqlDriver';

const mockExecuteRaw = jest.fn();
jest.mock('@op-engineering/op-sqlite', () => ({ open: () => ({ executeRaw: mockExecuteRaw }) }));

beforeEach(() => {
  mockExecuteRaw.mockReset().mockResolvedValue({ rowsAffected: 0, rawRows: [], columnNames: [] });
});

it('opens the database with WAL and durable commits', async () => {
  await openSqlDriver('user.db');

  expect(mockExecuteRaw.mock.calls).toEqual([
    ['PRAGMA journal_mode = WAL'],
    ['PRAGMA synchronous = FULL'],
  ]);
});

it('passes parameters separately from the statement', async () => {
  const driver = await openSqlDriver('user.db');

  await driver.execute('select ?', ["it's"]);

  expect(mockExecuteRaw).toHaveBeenLastCalledWith('select ?', ["it's"]);
});

it('resolves to the rows as arrays', async () => {
  const driver = await openSqlDriver('user.db');
  mockExecuteRaw.mockResolvedValue({ rowsAffected: 0, rawRows: [[1]], columnNames: ['count'] });

  expect(await driver.execute('select 1 as count', [])).toEqual([[1]]);
});
