import type { Connection } from '../database/client';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '../database/queries/localValues';
import type { TemplateSettings } from '../domain/templateForm';
import type { TemplateItem } from '../types/api';
import type { WriteContext } from './writeContext';

/** Only what the user changed, so that restoring it keeps a colleague's edit of anything else. */
export interface UnsavedTemplate {
  settings: Partial<TemplateSettings>;
  items?: TemplateItem[];
}

function getUnsavedTemplateKey(orgId: string, templateId: string | undefined): string {
  return `unsavedTemplate:${orgId}:${templateId ?? 'new'}`;
}

/** `templateId` is undefined for a template that is being created. */
export function findUnsavedTemplate(
  connection: Connection,
  orgId: string,
  templateId: string | undefined,
): Promise<UnsavedTemplate | null> {
  return findLocalValue<UnsavedTemplate>(connection, getUnsavedTemplateKey(orgId, templateId));
}

/** Null deletes the stored changes. */
export function storeUnsavedTemplate(
  context: WriteContext,
  templateId: string | undefined,
  changes: UnsavedTemplate | null,
): Promise<void> {
  const key = getUnsavedTemplateKey(context.orgId, templateId);
  return context.database.write(transaction =>
    changes ? saveLocalValue(transaction, key, changes) : deleteLocalValue(transaction, key),
  );
}
