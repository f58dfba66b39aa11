import { eq } from 'drizzle-orm';
import { v4 as uuidV4 } from 'uuid';
import { MAX_NAME_LENGTH } from '../config/limits';
import type { Connection } from '../database/client';
import { findTemplateWithItems } from '../database/queries/templateEditing';
import { type Template, templates, templateVersions } from '../database/schema/templates';
import { normalizeSettings, type TemplateSettings } from '../domain/templateForm';
import type { Schemas, TemplateItem } from '../types/api';
import { getChangedFields, hasFields } from '../utils/changedFields';
import { CodedError } from '../utils/errors';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

export interface TemplateDraft {
  settings: TemplateSettings;
  items: TemplateItem[];
}

/** What the editor opened with. */
export interface OpenedTemplate extends TemplateDraft {
  /** The version whose items the user edited. */
  versionId: string | null;
}

const COPY_SUFFIX = ' (copy)';

export function getTemplateLabel(name: string): string {
  return `Template: ${name}`;
}

function createPeriod(
  { siteIds, schedule, dueTime, weekdays, active }: TemplateSettings,
  effectiveFrom: string,
): Schemas['SchedulePeriod'] {
  return { siteIds, schedule, dueTime, weekdays, active, effectiveFrom };
}

/** The version's number is provisional: the server assigns the final one. */
async function publishVersion(
  transaction: Connection,
  context: WriteContext,
  template: Pick<Template, 'id' | 'name' | 'version'>,
  items: TemplateItem[],
  baseVersionId: string | null,
): Promise<void> {
  const id = uuidV4();
  const number = template.version + 1;
  const createdAt = context.timeProvider.now().toISOString();
  const fields = { templateId: template.id, name: template.name, items, createdAt };
  await transaction
    .insert(templateVersions)
    .values({ ...fields, id, orgId: context.orgId, number, createdBy: context.userId });
  await transaction
    .update(templates)
    .set({ currentVersionId: id, version: number })
    .where(eq(templates.id, template.id));
  await enqueueChange(transaction, context, {
    collection: 'templateVersions',
    docId: id,
    siteId: null,
    payload: { action: 'create', ...fields, baseVersionId },
    parentIds: [template.id],
    label: getTemplateLabel(template.name),
  });
}

async function saveSettings(
  transaction: Connection,
  context: WriteContext,
  template: Template,
  changes: Partial<TemplateSettings>,
): Promise<void> {
  const updatedAt = context.timeProvider.now().toISOString();
  const settings = { ...template, ...changes };
  const hasScheduleChanged = Object.keys(changes).some(key => key !== 'name');
  const scheduleHistory = hasScheduleChanged
    ? [...template.scheduleHistory, createPeriod(settings, updatedAt)]
    : template.scheduleHistory;
  await transaction
    .update(templates)
    .set({ ...changes, scheduleHistory, updatedAt })
    .where(eq(templates.id, template.id));
  await enqueueChange(transaction, context, {
    collection: 'templates',
    docId: template.id,
    siteId: null,
    payload: { action: 'edit', changes, updatedAt },
    parentIds: changes.siteIds,
    label: getTemplateLabel(settings.name),
  });
}

/** A second call with the same `templateId` changes nothing. */
export function createTemplate(
  context: WriteContext,
  templateId: string,
  { settings, items }: TemplateDraft,
): Promise<void> {
  const now = context.timeProvider.now().toISOString();
  return context.database.write(async transaction => {
    if (await findTemplateWithItems(transaction, templateId)) {
      return;
    }
    const template = {
      ...settings,
      id: templateId,
      orgId: context.orgId,
      scheduleHistory: [createPeriod(settings, now)],
      version: 0,
      createdAt: now,
      updatedAt: now,
    };
    await transaction.insert(templates).values(template);
    await enqueueChange(transaction, context, {
      collection: 'templates',
      docId: templateId,
      siteId: null,
      payload: { action: 'create', ...settings, updatedAt: now },
      parentIds: settings.siteIds,
      label: getTemplateLabel(settings.name),
    });
    await publishVersion(transaction, context, template, items, null);
  });
}

/**
 * Sends the changed settings, and publishes a version if the name or the items changed. `before` is
 * what the editor opened with, so that a colleague's edit of anything else stands.
 */
export function editTemplate(
  context: WriteContext,
  templateId: string,
  before: OpenedTemplate,
  after: TemplateDraft,
): Promise<void> {
  const changes = getChangedFields(before.settings, after.settings);
  const changedItems = getChangedFields<TemplateDraft>(before, after).items;
  return context.database.write(async transaction => {
    const stored = await findTemplateWithItems(transaction, templateId);
    if (!stored) {
      throw new CodedError('not_found', `templateId ${templateId} is not in the database`);
    }
    if (hasFields(changes)) {
      await saveSettings(transaction, context, stored.template, changes);
    }
    if (changes.name || changedItems) {
      const template = { ...stored.template, ...changes };
      const items = changedItems ?? stored.items ?? after.items;
      const baseVersionId = changedItems ? before.versionId : template.currentVersionId;
      await publishVersion(transaction, context, template, items, baseVersionId);
    }
  });
}

function createCopyName(name: string): string {
  // The cut may split a surrogate pair, and half of one is not valid text.
  const prefix = name
    .slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length)
    .replace(/[\ud800-\udbff]$/, '');
  return `${prefix}${COPY_SUFFIX}`;
}

/** The copy is inactive, so that nobody is asked to run the same checklist twice. */
export async function duplicateTemplate(
  context: WriteContext,
  templateId: string,
  copyId: string,
  siteIds: string[],
): Promise<void> {
  const stored = await context.database.read(connection =>
    findTemplateWithItems(connection, templateId),
  );
  if (!stored?.items) {
    throw new CodedError('not_found', `templateId ${templateId} has no items in the database`);
  }
  const name = createCopyName(stored.template.name);
  await createTemplate(context, copyId, {
    settings: normalizeSettings({ ...stored.template, name, siteIds, active: false }),
    items: stored.items.map(item => ({ ...item, id: uuidV4() })),
  });
}
