import { eq } from 'drizzle-orm';
import { type Site, sites } from '../database/schema/organisation';
import { formatCoordinates } from '../domain/coordinates';
import type { SiteSettings } from '../domain/siteForm';
import type { Schemas } from '../types/api';
import { getChangedFields, hasFields } from '../utils/changedFields';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

/** A second call with the same `siteId` changes nothing. */
export function createSite(
  context: WriteContext,
  siteId: string,
  details: SiteSettings,
): Promise<void> {
  const now = context.timeProvider.now().toISOString();
  const fields = { ...details, archived: false, updatedAt: now };
  return context.database.write(async transaction => {
    if (await transaction.select().from(sites).where(eq(sites.id, siteId)).get()) {
      return;
    }
    await transaction
      .insert(sites)
      .values({ ...fields, id: siteId, orgId: context.orgId, createdAt: now });
    await enqueueChange(transaction, context, {
      collection: 'sites',
      docId: siteId,
      siteId: null,
      payload: { action: 'create', ...fields },
      parentIds: details.regionId ? [details.regionId] : [],
      label: `Site: ${details.name}`,
    });
  });
}

/** The two coordinates travel together, so that concurrent edits never mix two centres. */
function getSiteChanges(before: SiteSettings, after: SiteSettings): Partial<SiteSettings> {
  const { lat, lng, ...otherFields } = after;
  const changes = getChangedFields(before, otherFields);
  const hasCentreMoved = formatCoordinates(before) !== formatCoordinates(after);
  return hasCentreMoved ? { ...changes, lat, lng } : changes;
}

function saveSiteChanges(
  context: WriteContext,
  site: Pick<Site, 'id' | 'name'>,
  changes: Schemas['SiteChanges'],
): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    await transaction
      .update(sites)
      .set({ ...changes, updatedAt })
      .where(eq(sites.id, site.id));
    await enqueueChange(transaction, context, {
      collection: 'sites',
      docId: site.id,
      siteId: null,
      payload: { action: 'edit', changes, updatedAt },
      parentIds: changes.regionId ? [changes.regionId] : [],
      label: `Site: ${site.name}`,
    });
  });
}

/** `before` is what the form opened with, so that a colleague's edit of another field stands. */
export async function editSite(
  context: WriteContext,
  siteId: string,
  before: SiteSettings,
  after: SiteSettings,
): Promise<void> {
  const changes = getSiteChanges(before, after);
  if (hasFields(changes)) {
    await saveSiteChanges(context, { id: siteId, name: after.name }, changes);
  }
}

export function setSiteArchived(
  context: WriteContext,
  site: Site,
  archived: boolean,
): Promise<void> {
  return saveSiteChanges(context, site, { archived });
}
