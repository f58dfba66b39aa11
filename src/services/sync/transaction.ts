import type { Connection } from '../../database/client';
import type { DeviceStorage } from './context';

/** A transaction that may delete media rows, whose files are removed only after its commit. */
export interface SyncTransaction {
  connection: Connection;
  storageName: string;
  obsoletePaths: string[];
}

export async function writeAndRemoveFiles<Result>(
  { database, files, storageName }: DeviceStorage,
  mutation: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const obsoletePaths: string[] = [];
  const result = await database.write(connection =>
    mutation({ connection, storageName, obsoletePaths }),
  );
  for (const path of new Set(obsoletePaths)) {
    await files.remove(path);
  }
  return result;
}
