import { type Database, openDatabase } from '../../src/database/client';
import { members, orgs, type Site, sites } from '../../src/database/schema/organisation';
import { streamCursors } from '../../src/database/schema/sync';
import type { WriteContext } from '../../src/services/writeContext';
import type { Role } from '../../src/types/api';
import { DEFAULT_SITE_CENTRE } from '../standIns/simulatedDevice';
import { createMemorySqlDriver, createTestAdapters } from './testAdapters';

export const ORG_ID = '00000000-0000-4000-8000-000000000001';
export const SITE_ID = '00000000-0000-4000-8000-000000000002';
export const USER_ID = '00000000-0000-4000-8000-000000000003';
export const COLLEAGUE_ID = '00000000-0000-4000-8000-000000000004';
export const SUPERVISOR_ID = '00000000-0000-4000-8000-000000000005';

const CREATED_AT = '2020-01-01T00:00:00.000Z';

export const TEST_SITE: Site = {
  id: SITE_ID,
  orgId: ORG_ID,
  syncVersion: 1,
  regionId: null,
  name: 'Canal Street',
  ...DEFAULT_SITE_CENTRE,
  radiusM: 100,
  timezone: 'Europe/London',
  dayStart: '00:00',
  clockHistory: [],
  supervisorId: SUPERVISOR_ID,
  archived: false,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

function createMember(userId: string, displayName: string, role: Role) {
  return { id: userId, orgId: ORG_ID, userId, displayName, role, siteIds: [SITE_ID], active: true };
}

/** Stores one synced organisation and site, with the user, a colleague and a supervisor. */
export function seedWorkspace(database: Database, role: Role = 'worker') {
  return database.write(async transaction => {
    await transaction.insert(orgs).values({
      id: ORG_ID,
      orgId: ORG_ID,
      name: 'Harbour Foods',
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    });
    await transaction.insert(sites).values(TEST_SITE);
    await transaction
      .insert(members)
      .values([
        createMember(USER_ID, 'Maya Osei', role),
        createMember(COLLEAGUE_ID, 'Jon Park', 'worker'),
        createMember(SUPERVISOR_ID, 'Dana Lee', 'supervisor'),
      ]);
    await transaction
      .insert(streamCursors)
      .values(
        [ORG_ID, SITE_ID].map(id => ({ streamId: id, orgId: ORG_ID, cursor: '', isLoaded: true })),
      );
  });
}

/** Returns what a write service needs, over a seeded SQLite database. */
export async function createWriteContext(role: Role = 'worker'): Promise<WriteContext> {
  const database = await openDatabase(await createMemorySqlDriver());
  await seedWorkspace(database, role);
  const { timeProvider } = createTestAdapters();
  return { database, timeProvider, userId: USER_ID, orgId: ORG_ID };
}
