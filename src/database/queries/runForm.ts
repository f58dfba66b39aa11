import type { Connection } from '../client';
import { type AnswerDrafts, buildRunFormRows, type RunForm } from '../projections/runForm';
import { findLocalValue } from './localValues';
import { findRunDetail } from './runs';

export function getDraftsKey(runId: string): string {
  return `answerDrafts:${runId}`;
}

export async function getAnswerDrafts(
  connection: Connection,
  runId: string,
): Promise<AnswerDrafts> {
  return (await findLocalValue<AnswerDrafts>(connection, getDraftsKey(runId))) ?? {};
}

export async function findRunForm(
  connection: Connection,
  runId: string,
  userId: string,
): Promise<RunForm | null> {
  const detail = await findRunDetail(connection, runId);
  if (!detail) {
    return null;
  }
  const rows = buildRunFormRows(detail, userId);
  return { run: detail.run, checklistName: detail.version.name, rows };
}
