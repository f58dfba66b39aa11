import type { TimeProvider } from '../adapters/types';
import type { Database } from '../database/client';

/** Who is writing, and to which organisation. */
export interface WriteContext {
  database: Database;
  timeProvider: TimeProvider;
  userId: string;
  orgId: string;
}
