import { and, desc, eq, getTableColumns, gte, inArray, lte, type SQL } from 'drizzle-orm';
import type { Connection } from '../client';
import { type Incident, incidents } from '../schema/handovers';
import { type Media, media } from '../schema/media';
import { listMedia } from './media';

/** What a list shows about an incident. */
export interface IncidentOverview extends Incident {
  photoCount: number;
}

export interface IncidentRecord {
  incident: Incident;
  photos: Media[];
}

const NO_LIMIT = -1;

function listIncidentsWhere(
  connection: Connection,
  condition: SQL | undefined,
  limit = NO_LIMIT,
): Promise<IncidentOverview[]> {
  const photoCount = connection.$count(media, eq(media.parentId, incidents.id));
  return connection
    .select({ ...getTableColumns(incidents), photoCount })
    .from(incidents)
    .where(condition)
    .orderBy(incidents.resolved, desc(incidents.createdAt))
    .limit(limit);
}

function matchIncidents(siteId: string, resolved: boolean): SQL | undefined {
  return and(eq(incidents.siteId, siteId), eq(incidents.resolved, resolved));
}

/** Unresolved first, then newest first, as in every list of this file. */
export async function listIncidents(
  connection: Connection,
  siteId: string,
  limit: number,
): Promise<IncidentOverview[]> {
  // Each statement reads one index range and stops at its limit. A single one sorts every row.
  const listNewest = (resolved: boolean, rowCount: number): Promise<IncidentOverview[]> =>
    listIncidentsWhere(connection, matchIncidents(siteId, resolved), rowCount);
  const unresolvedIncidents = await listNewest(false, limit);
  const resolvedIncidents = await listNewest(true, limit - unresolvedIncidents.length);
  return [...unresolvedIncidents, ...resolvedIncidents];
}

export function countUnresolvedIncidents(connection: Connection, siteId: string): Promise<number> {
  return connection.$count(incidents, matchIncidents(siteId, false));
}

export function listIncidentsById(
  connection: Connection,
  incidentIds: string[],
): Promise<IncidentOverview[]> {
  return listIncidentsWhere(connection, inArray(incidents.id, incidentIds));
}

export function listUnresolvedIncidents(
  connection: Connection,
  siteId: string,
  reportedUntil: string,
): Promise<IncidentOverview[]> {
  return listIncidentsWhere(
    connection,
    and(matchIncidents(siteId, false), lte(incidents.createdAt, reportedUntil)),
  );
}

/** Lists what the user of `clockIn` has reported at its site since then. */
export function listWorkSessionIncidents(
  connection: Connection,
  clockIn: { siteId: string; userId: string; deviceTime: string },
): Promise<IncidentOverview[]> {
  return listIncidentsWhere(
    connection,
    and(
      eq(incidents.siteId, clockIn.siteId),
      eq(incidents.reporterId, clockIn.userId),
      gte(incidents.createdAt, clockIn.deviceTime),
    ),
  );
}

export async function findIncident(connection: Connection, id: string): Promise<Incident | null> {
  return (await connection.select().from(incidents).where(eq(incidents.id, id)).get()) ?? null;
}

export async function findIncidentRecord(
  connection: Connection,
  incidentId: string,
): Promise<IncidentRecord | null> {
  const incident = await findIncident(connection, incidentId);
  return incident && { incident, photos: await listMedia(connection, [incidentId]) };
}
