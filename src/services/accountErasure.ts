import type { Adapters } from '../adapters/types';
import { getMediaDirectory } from './media/paths';
import type { UserServices } from './userServices';

/** Erases the user's database and files, unsent work included. It can be repeated. */
export async function eraseUserData(
  { files, shareSheet }: Pick<Adapters, 'files' | 'shareSheet'>,
  { database, storageName }: Pick<UserServices, 'database' | 'storageName'>,
): Promise<void> {
  await database.erase();
  await files.remove(getMediaDirectory(storageName));
  await shareSheet.clear();
}
