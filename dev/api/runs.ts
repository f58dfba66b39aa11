import { randomUUID } from 'node:crypto';
import { deriveDailyRunId, deriveResponseId } from '../../src/domain/ids';
import type { LocationFix, PushEntry, Schemas, TemplateItem } from '../../src/types/api';
import { type Account, createEntry } from './account';
import type { PublishedTemplate } from './templates';

/** What every entry of one run names. */
export interface RunAddress {
  runId: string;
  templateVersionId: string;
  schedule: Schemas['Schedule'];
  forDate: string;
}

export type AnswerFields = Pick<Schemas['ResponseAnswer'], 'value' | 'answeredAt'> &
  Partial<Pick<Schemas['ResponseAnswer'], 'note' | 'scanFormat' | 'notApplicable'>>;

export function createRunAddress(
  { templateId, versionId }: PublishedTemplate,
  siteId: string,
  forDate: string,
  schedule: Schemas['Schedule'] = 'daily',
): RunAddress {
  const runId = schedule === 'daily' ? deriveDailyRunId(templateId, siteId, forDate) : randomUUID();
  return { runId, templateVersionId: versionId, schedule, forDate };
}

export function createStartEntry({ runId, ...fields }: RunAddress, startedAt: string): PushEntry {
  const payload = { action: 'start' as const, ...fields, startedAt, locationFix: null };
  return createEntry('runs', payload, runId, startedAt);
}

export function createAnswerEntry(
  { runId, templateVersionId }: RunAddress,
  author: Account,
  item: TemplateItem,
  answer: AnswerFields,
): PushEntry {
  const defaults = { notApplicable: false, note: null, scanFormat: null };
  return createEntry(
    'responses',
    { action: 'answer', runId, itemId: item.id, templateVersionId, ...defaults, ...answer },
    deriveResponseId(runId, item.id, author.userId),
    answer.answeredAt,
  );
}

export function createCompletionEntry(
  { runId, templateVersionId }: RunAddress,
  completedAt: string,
  locationFix: LocationFix | null = null,
): PushEntry {
  const payload = { action: 'complete' as const, templateVersionId, completedAt, locationFix };
  return createEntry('runs', payload, runId, completedAt);
}

export function createAbandonmentEntry(
  { runId }: RunAddress,
  abandonedAt: string,
  reason: string,
): PushEntry {
  return createEntry('runs', { action: 'abandon', abandonedAt, reason }, runId, abandonedAt);
}
