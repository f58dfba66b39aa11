import { waitFor } from '@testing-library/react-native';
import { createMemorySqlDriver } from '../../../dev/testing/testAdapters';
import { type Connection, openDatabase } from '../client';
import { findLocalValue, saveLocalValue } from '../queries/localValues';
import { streamCursors } from '../schema/sync';

async function createDatabase() {
  return openDatabase(await createMemorySqlDriver());
}

async function writeThenFail(transaction: Connection) {
  await saveLocalValue(transaction, 'failed', 1);
  throw new Error('write failed');
}

it('rolls back a write that rejects', async () => {
  const database = await createDatabase();

  await expect(database.write(writeThenFail)).rejects.toThrow('write failed');

  expect(await database.read(connection => findLocalValue(connection, 'failed'))).toBeNull();
});

it('keeps a concurrent write when another one rolls back', async () => {
  const database = await createDatabase();

  await Promise.allSettled([
    database.write(writeThenFail),
    database.write(transaction => saveLocalValue(transaction, 'kept', 2)),
  ]);

  expect(await database.read(connection => findLocalValue(connection, 'kept'))).toBe(2);
});

it('reruns a watched query after a commit to its table', async () => {
  const database = await createDatabase();
  const onResult = jest.fn();
  database.watch(connection => findLocalValue(connection, 'draft'), onResult, jest.fn());

  await database.write(transaction => saveLocalValue(transaction, 'draft', 'note'));

  await waitFor(() => expect(onResult).toHaveBeenLastCalledWith('note'));
});

it('does not rerun a watched query after a commit to another table', async () => {
  const database = await createDatabase();
  const query = jest.fn((connection: Connection) => findLocalValue(connection, 'draft'));
  database.watch(query, jest.fn(), jest.fn());

  await database.write(transaction => transaction.delete(streamCursors));
  await database.read(async () => undefined);

  expect(query).toHaveBeenCalledTimes(1);
});
