import { and, eq } from 'drizzle-orm';
import { type Region, regions, sites } from '../database/schema/organisation';
import { CodedError } from '../utils/errors';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

/** Creates the region, or renames it. */
export function saveRegion(context: WriteContext, regionId: string, name: string): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    const region = await transaction.select().from(regions).where(eq(regions.id, regionId)).get();
    if (region?.name === name) {
      return;
    }
    await transaction
      .insert(regions)
      .values({ id: regionId, orgId: context.orgId, name, updatedAt })
      .onConflictDoUpdate({ target: regions.id, set: { name, updatedAt } });
    await enqueueChange(transaction, context, {
      collection: 'regions',
      docId: regionId,
      siteId: null,
      payload: region
        ? { action: 'edit', changes: { name }, updatedAt }
        : { action: 'create', name, updatedAt },
      label: `Region: ${name}`,
    });
  });
}

export function deleteRegion(context: WriteContext, region: Region): Promise<void> {
  return context.database.write(async transaction => {
    const site = await transaction
      .select({ id: sites.id })
      .from(sites)
      .where(and(eq(sites.orgId, context.orgId), eq(sites.regionId, region.id)))
      .get();
    if (site) {
      throw new CodedError('region_in_use', `regionId ${region.id} still has site ${site.id}`);
    }
    await transaction.delete(regions).where(eq(regions.id, region.id));
    await enqueueChange(transaction, context, {
      collection: 'regions',
      docId: region.id,
      siteId: null,
      payload: null,
      label: `Delete region: ${region.name}`,
    });
  });
}
