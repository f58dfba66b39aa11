import { eq } from 'drizzle-orm';
import { orgs } from '../database/schema/organisation';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export function renameOrg(context: WriteContext, name: string): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    await transaction.update(orgs).set({ name, updatedAt }).where(eq(orgs.id, context.orgId));
    await enqueueChange(transaction, context, {
      collection: 'orgs',
      docId: context.orgId,
      siteId: null,
      payload: { action: 'edit', changes: { name }, updatedAt },
      label: `Organisation: ${name}`,
    });
  });
}
