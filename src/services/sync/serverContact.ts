import type { Connection } from '../../database/client';
import { findLocalValue, saveLocalValue } from '../../database/queries/localValues';

const LAST_SERVER_CONTACT_KEY = 'lastServerContactAt';

/** Resolves to the server's time in its latest push or pull response. */
export function findLastServerContact(connection: Connection): Promise<string | null> {
  return findLocalValue<string>(connection, LAST_SERVER_CONTACT_KEY);
}

export function saveLastServerContact(connection: Connection, serverTime: string): Promise<void> {
  return saveLocalValue(connection, LAST_SERVER_CONTACT_KEY, serverTime);
}
