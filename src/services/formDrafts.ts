import type { Connection } from '../database/client';
import { deleteLocalValue, findLocalValue, saveLocalValue } from '../database/queries/localValues';

export type FormName =
  | 'abandonReason'
  | 'blockReason'
  | 'comment'
  | 'handoverTask'
  | 'incidentResolution'
  | 'invite'
  | 'itemImport'
  | 'task'
  | 'template'
  | 'templateItem'
  | 'timeCorrection';

function getDraftKey(formName: FormName, subjectId: string): string {
  return `formDraft:${formName}:${subjectId}`;
}

/** `subjectId` is the id of the record that the form changes, or of the parent of a new record. */
export function findFormDraft<Draft>(
  connection: Connection,
  formName: FormName,
  subjectId: string,
): Promise<Draft | null> {
  return findLocalValue<Draft>(connection, getDraftKey(formName, subjectId));
}

export function deleteFormDraft(
  transaction: Connection,
  formName: FormName,
  subjectId: string,
): Promise<void> {
  return deleteLocalValue(transaction, getDraftKey(formName, subjectId));
}

/** A null `draft` deletes the stored one. */
export function storeFormDraft(
  transaction: Connection,
  formName: FormName,
  subjectId: string,
  draft: unknown,
): Promise<void> {
  return draft === null
    ? deleteFormDraft(transaction, formName, subjectId)
    : saveLocalValue(transaction, getDraftKey(formName, subjectId), draft);
}
