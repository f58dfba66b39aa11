import { useEffect } from 'react';
import type { PermissionGateway } from '../../adapters/types';
import type { Database } from '../../database/client';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';
import { useAdapters } from '../app/useAdapters';
import { useUserServices } from '../app/useUserServices';

const PROMPTED_KEY = 'notifications:wasPrompted';

async function promptOnce(database: Database, permissions: PermissionGateway): Promise<void> {
  if ((await permissions.check('notifications')) !== 'requestable') {
    return;
  }
  if (!(await database.read(connection => findLocalValue<boolean>(connection, PROMPTED_KEY)))) {
    await database.write(transaction => saveLocalValue(transaction, PROMPTED_KEY, true));
    await permissions.request('notifications');
  }
}

/** Shows the system's permission prompt the first time that `isEnabled` is true for this user. */
export function useNotificationPrompt(isEnabled: boolean): void {
  const { permissions } = useAdapters();
  const { database } = useUserServices();
  useEffect(() => {
    if (isEnabled) {
      promptOnce(database, permissions).catch(console.error);
    }
  }, [isEnabled, database, permissions]);
}
