import type { ResponseResult } from '../../domain/grading';
import { combineResults } from '../../domain/runResults';
import type { TemplateItem } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import type { RunRecord } from '../queries/checklists';
import type { AuditEvent } from '../schema/audit';
import type { RunAnswer } from './runAnswers';

const OTHER_VERSION_SECTION = 'From another version of this checklist';

export interface RecordAnswer extends RunAnswer {
  /** The events that replaced this person's earlier answers, newest first. */
  changes: AuditEvent[];
}

/** One item of a record, with everyone's answers, earliest first. */
export interface RecordItem {
  item: TemplateItem;
  section: string | null;
  result: ResponseResult | null;
  answers: RecordAnswer[];
}

/** A cleared answer stays in the record while anything is left to show about it. */
function hasContent(answer: RecordAnswer): boolean {
  const { result, note, media, changes } = answer;
  return result !== null || note !== null || media.length > 0 || changes.length > 0;
}

/** Returns the items of the run's version in order, then answered items that it does not have. */
export function createRecordItems({ version, answers, auditEvents }: RunRecord): RecordItem[] {
  const changeEvents = auditEvents
    .filter(event => event.action === 'answer_changed')
    .sort((a, b) => b.syncVersion - a.syncVersion);
  const changesByResponseId = groupBy(changeEvents, event => event.docId);
  const recordAnswers = answers
    .map(answer => ({ ...answer, changes: changesByResponseId.get(answer.id) ?? [] }))
    .filter(hasContent)
    .sort((a, b) => Date.parse(a.answeredAt) - Date.parse(b.answeredAt));
  const answersByItemId = groupBy(recordAnswers, answer => answer.itemId);

  function createRecordItem(item: TemplateItem, section: string | null): RecordItem {
    const itemAnswers = answersByItemId.get(item.id) ?? [];
    return { item, section, result: combineResults(itemAnswers), answers: itemAnswers };
  }

  const otherItems = new Map(recordAnswers.map(({ item }) => [item.id, item]));
  version.items.forEach(item => otherItems.delete(item.id));
  return [
    ...version.items.map(item => createRecordItem(item, item.section)),
    ...[...otherItems.values()].map(item => createRecordItem(item, OTHER_VERSION_SECTION)),
  ];
}
