import { randomUUID } from 'node:crypto';
import {
  type Handover,
  handovers,
  type Incident,
  incidents,
} from '../../src/database/schema/handovers';
import type { NewIncident } from '../../src/services/incidents';
import type { WriteContext } from '../../src/services/writeContext';
import { createPhoto } from './photos';
import { COLLEAGUE_ID, ORG_ID, SITE_ID } from './workspace';

const SYNCED_COLUMNS = { orgId: ORG_ID, siteId: SITE_ID, syncVersion: 1 };

/** Stores a colleague's synced handover, and resolves to it. */
export async function seedHandover({ database }: WriteContext, overrides: Partial<Handover> = {}) {
  const now = new Date().toISOString();
  const handover = {
    ...SYNCED_COLUMNS,
    id: randomUUID(),
    fromUserId: COLLEAGUE_ID,
    fromTimeEntryId: randomUUID(),
    periodStart: now,
    note: 'Bread delivery is late',
    carriedTaskIds: [],
    incidentIds: [],
    createdAt: now,
    ...overrides,
  };
  await database.write(transaction => transaction.insert(handovers).values(handover));
  return handover;
}

/** Stores a colleague's synced, unresolved incident, and resolves to its id. */
export async function seedIncident({ database }: WriteContext, overrides: Partial<Incident> = {}) {
  const incident = {
    ...SYNCED_COLUMNS,
    id: randomUUID(),
    reporterId: COLLEAGUE_ID,
    severity: 'medium' as const,
    description: 'Leak under the sink',
    createdAt: new Date().toISOString(),
    resolved: false,
    ...overrides,
  };
  await database.write(transaction => transaction.insert(incidents).values(incident));
  return incident.id;
}

export function createNewIncident(photoCount = 0): NewIncident {
  return {
    id: randomUUID(),
    siteId: SITE_ID,
    severity: 'high',
    description: 'Broken glass at the door',
    photos: Array.from({ length: photoCount }, createPhoto),
  };
}
