import { and, eq, type SQL } from 'drizzle-orm';
import type { Collection } from '../types/api';
import { splitIntoChunks } from '../utils/arrays';
import { shifts, timeEntries, timeReviews } from './schema/attendance';
import { auditEvents } from './schema/audit';
import { acknowledgements, handovers, incidents } from './schema/handovers';
import { media } from './schema/media';
import { members, orgs, regions, sites, teams } from './schema/organisation';
import { responses, runs } from './schema/runs';
import { comments, tasks } from './schema/tasks';
import { templates, templateVersions } from './schema/templates';

export interface StreamAddress {
  orgId: string;
  /** Null for the organisation's stream. */
  siteId: string | null;
}

const ORG_STREAM_TABLES = { orgs, regions, sites, members, teams, templates, templateVersions };

const SITE_STREAM_TABLES = {
  shifts,
  timeEntries,
  timeReviews,
  runs,
  responses,
  tasks,
  comments,
  incidents,
  handovers,
  acknowledgements,
  media,
  auditEvents,
};

export const SYNCED_TABLES = {
  ...ORG_STREAM_TABLES,
  ...SITE_STREAM_TABLES,
} satisfies Record<Collection, unknown>;

export type SyncedTable = (typeof SYNCED_TABLES)[Collection];

export const COLLECTIONS = Object.keys(SYNCED_TABLES) as Collection[];

// SQLite accepts 32,766 parameters in a statement, and no table has 60 columns.
const MAX_STATEMENT_ROW_COUNT = 500;

/** Splits rows or ids into groups that each fit in one statement. */
export function splitForStatements<Item>(items: readonly Item[]): Item[][] {
  return splitIntoChunks(items, MAX_STATEMENT_ROW_COUNT);
}

export function getStreamId(stream: StreamAddress): string {
  return stream.siteId ?? stream.orgId;
}

export function listStreamCollections(stream: StreamAddress): Collection[] {
  return Object.keys(stream.siteId ? SITE_STREAM_TABLES : ORG_STREAM_TABLES) as Collection[];
}

export function matchStream(table: SyncedTable, stream: StreamAddress): SQL | undefined {
  const siteCondition = 'siteId' in table ? eq(table.siteId, getStreamId(stream)) : undefined;
  return and(eq(table.orgId, stream.orgId), siteCondition);
}
