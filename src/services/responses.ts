import { eq } from 'drizzle-orm';
import type { Connection } from '../database/client';
import {
  type AnswerDraft,
  type AnswerDrafts,
  type AnswerTarget,
  type DraftField,
  hasInvalidNumber,
} from '../database/projections/runForm';
import { deleteLocalValue, saveLocalValue } from '../database/queries/localValues';
import { listMedia } from '../database/queries/media';
import { getAnswerDrafts, getDraftsKey } from '../database/queries/runForm';
import type { Media } from '../database/schema/media';
import { responses } from '../database/schema/runs';
import { parseDecimal } from '../domain/decimal';
import { type Answer, gradeAnswer } from '../domain/grading';
import { deriveResponseId } from '../domain/ids';
import type { CapturedMedia } from './media/capture';
import { attachMedia, removeMedia } from './media/records';
import { enqueueChange } from './sync/enqueue';
import type { WriteContext } from './writeContext';

interface AnswerFields extends Answer {
  note: string | null;
}

const BLANK_ANSWER: AnswerFields = {
  value: null,
  notApplicable: false,
  scanFormat: null,
  note: null,
};

function getResponseId(context: WriteContext, { runId, item }: AnswerTarget): string {
  return deriveResponseId(runId, item.id, context.userId);
}

async function findAnswer(connection: Connection, id: string): Promise<AnswerFields | null> {
  const response = await connection.select().from(responses).where(eq(responses.id, id)).get();
  if (!response) {
    return null;
  }
  const { value, result, scanFormat, note } = response;
  return { value, notApplicable: result === 'na', scanFormat, note };
}

async function writeResponse(
  transaction: Connection,
  context: WriteContext,
  target: AnswerTarget,
  answer: AnswerFields,
): Promise<void> {
  const { runId, siteId, templateVersionId, item } = target;
  const { notApplicable, ...answerColumns } = answer;
  const id = getResponseId(context, target);
  const answeredAt = context.timeProvider.now().toISOString();
  const fields = { ...answerColumns, runId, itemId: item.id, templateVersionId, answeredAt };
  const columns = { ...fields, result: gradeAnswer(item, answer) };
  await transaction
    .insert(responses)
    .values({ ...columns, id, orgId: context.orgId, siteId, userId: context.userId })
    .onConflictDoUpdate({ target: responses.id, set: columns });
  await enqueueChange(transaction, context, {
    collection: 'responses',
    docId: id,
    siteId,
    payload: { action: 'answer', ...fields, notApplicable },
    parentIds: [runId],
    label: target.checklistName,
  });
}

/** Writes nothing when `changes` leave the user's answer as it is. */
async function updateAnswer(
  transaction: Connection,
  context: WriteContext,
  target: AnswerTarget,
  changes: Partial<AnswerFields>,
): Promise<void> {
  const previous = (await findAnswer(transaction, getResponseId(context, target))) ?? BLANK_ANSWER;
  const changedFields = Object.keys(changes) as (keyof AnswerFields)[];
  if (changedFields.some(field => changes[field] !== previous[field])) {
    await writeResponse(transaction, context, target, { ...previous, ...changes });
  }
}

function storeDrafts(transaction: Connection, runId: string, drafts: AnswerDrafts): Promise<void> {
  return Object.keys(drafts).length === 0
    ? deleteLocalValue(transaction, getDraftsKey(runId))
    : saveLocalValue(transaction, getDraftsKey(runId), drafts);
}

/** Keeps one keystroke's result on the phone. It reaches the outbox with `commitDrafts`. */
export function saveDraft(
  context: WriteContext,
  target: AnswerTarget,
  field: DraftField,
  text: string,
): Promise<void> {
  return context.database.write(async transaction => {
    const drafts = await getAnswerDrafts(transaction, target.runId);
    drafts[target.item.id] = { ...drafts[target.item.id], target, [field]: text };
    await storeDrafts(transaction, target.runId, drafts);
  });
}

/** An invalid number gives no value, so that the digits typed before the mistake are not graded. */
function parseDraft({ target, valueText, noteText }: AnswerDraft): Partial<AnswerFields> {
  const changes: Partial<AnswerFields> = {};
  if (valueText !== undefined) {
    changes.value =
      target.item.kind === 'number' ? parseDecimal(valueText) : valueText.trim() || null;
  }
  if (noteText !== undefined) {
    changes.note = noteText.trim() || null;
  }
  return changes;
}

/** Turns a run's drafts into answers. An invalid number stays a draft, for the user to correct. */
export async function commitDrafts(
  transaction: Connection,
  context: WriteContext,
  runId: string,
): Promise<void> {
  const drafts = Object.values(await getAnswerDrafts(transaction, runId));
  if (drafts.length === 0) {
    return;
  }
  const invalidDrafts: AnswerDrafts = {};
  for (const draft of drafts) {
    await updateAnswer(transaction, context, draft.target, parseDraft(draft));
    if (hasInvalidNumber(draft)) {
      invalidDrafts[draft.target.item.id] = { target: draft.target, valueText: draft.valueText };
    }
  }
  await storeDrafts(transaction, runId, invalidDrafts);
}

/** Saves an answer that was tapped or scanned. It replaces an invalid number typed for the item. */
export function saveAnswer(
  context: WriteContext,
  target: AnswerTarget,
  changes: Partial<Answer>,
): Promise<void> {
  return context.database.write(async transaction => {
    await commitDrafts(transaction, context, target.runId);
    const drafts = await getAnswerDrafts(transaction, target.runId);
    delete drafts[target.item.id];
    await storeDrafts(transaction, target.runId, drafts);
    await updateAnswer(transaction, context, target, changes);
  });
}

/** Attaches a photo, or a signature in place of the user's previous one. */
export function addAnswerMedia(
  context: WriteContext,
  target: AnswerTarget,
  file: CapturedMedia,
): Promise<void> {
  const { siteId, checklistName: label, item } = target;
  const parentId = getResponseId(context, target);
  return context.database.write(async transaction => {
    const previous = await findAnswer(transaction, parentId);
    const previousMedia = await listMedia(transaction, [parentId]);
    if (file.kind === item.kind) {
      await updateAnswer(transaction, context, target, { value: true });
    } else if (!previous) {
      await writeResponse(transaction, context, target, BLANK_ANSWER);
    }
    if (file.kind === 'signature') {
      for (const signature of previousMedia.filter(({ kind }) => kind === 'signature')) {
        await removeMedia(transaction, context, signature, label);
      }
    }
    const parent = { siteId, parentCollection: 'responses', parentId, label } as const;
    await attachMedia(transaction, context, file, parent);
  });
}

/** A photo or signature item is unanswered again once its last image is removed. */
export function removeAnswerMedia(
  context: WriteContext,
  target: AnswerTarget,
  file: Media,
): Promise<void> {
  return context.database.write(async transaction => {
    await removeMedia(transaction, context, file, target.checklistName);
    const remainingMedia = await listMedia(transaction, [file.parentId]);
    if (file.kind === target.item.kind && remainingMedia.every(({ kind }) => kind !== file.kind)) {
      await updateAnswer(transaction, context, target, { value: null });
    }
  });
}
