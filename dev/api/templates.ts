import { randomUUID } from 'node:crypto';
import type { Schemas, TemplateItem } from '../../src/types/api';
import { type Account, createEntry, pushEntries } from './account';

export interface TemplateOptions {
  name: string;
  siteIds: string[];
  items: TemplateItem[];
  schedule?: Schemas['Schedule'];
  dueTime?: string | null;
  weekdays?: number[];
  active?: boolean;
  createdAt?: string;
}

export interface PublishedTemplate {
  templateId: string;
  versionId: string;
  items: TemplateItem[];
}

/** Returns a required pass/fail item. */
export function createItem(overrides: Partial<TemplateItem> = {}): TemplateItem {
  return {
    id: randomUUID(),
    label: 'Fire exit is clear',
    kind: 'passfail',
    section: null,
    guidance: null,
    required: true,
    critical: overrides.safetyCritical ?? false,
    safetyCritical: false,
    min: null,
    max: null,
    unit: null,
    expectedCode: null,
    ...overrides,
  };
}

/** The default schedule is active, every day, with no due time. */
export function getScheduleFields(
  options: TemplateOptions,
): Omit<Schemas['SchedulePeriod'], 'effectiveFrom'> {
  return {
    siteIds: options.siteIds,
    schedule: options.schedule ?? 'daily',
    dueTime: options.dueTime ?? null,
    weekdays: options.weekdays ?? [1, 2, 3, 4, 5, 6, 7],
    active: options.active ?? true,
  };
}

export async function createTemplate(
  account: Account,
  orgId: string,
  options: TemplateOptions,
): Promise<PublishedTemplate> {
  const { name, items, createdAt = new Date().toISOString() } = options;
  const templateId = randomUUID();
  const versionId = randomUUID();
  await pushEntries(account, { orgId }, [
    createEntry(
      'templates',
      { action: 'create', name, ...getScheduleFields(options), updatedAt: createdAt },
      templateId,
      createdAt,
    ),
    createEntry(
      'templateVersions',
      { action: 'create', templateId, name, items, createdAt },
      versionId,
      createdAt,
    ),
  ]);
  return { templateId, versionId, items };
}
