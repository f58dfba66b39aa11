import { mkdir } from '@dr.pogodin/react-native-fs';
import { open } from '@op-engineering/op-sqlite';
import { openSqlDriver } from '../sqlDriver';

const mockExecuteRaw = jest.fn();
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => ({ executeRaw: mockExecuteRaw })),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));

beforeEach(() => {
  mockExecuteRaw.mockReset().mockResolvedValue({ rowsAffected: 0, rawRows: [], columnNames: [] });
});

it.each(['PRAGMA journal_mode = WAL', 'PRAGMA synchronous = FULL'])(
  'runs %s on opening',
  async pragma => {
    await openSqlDriver('user.db');

    expect(mockExecuteRaw).toHaveBeenCalledWith(pragma);
  },
);

it('opens the database in a directory that iOS backups exclude', async () => {
  await openSqlDriver('user.db');

  const [{ location }] = open.mock.lastCall;
  expect(mkdir).toHaveBeenLastCalledWith(location, { NSURLIsExcludedFromBackupKey: true });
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
