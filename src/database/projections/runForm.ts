import { isInvalidDecimal } from '../../domain/decimal';
import type { ResponseResult } from '../../domain/grading';
import {
  combineResults,
  type CompletionProblem,
  listCompletionProblems,
} from '../../domain/runResults';
import type { TemplateItem } from '../../types/api';
import { groupBy } from '../../utils/arrays';
import type { Run } from '../schema/runs';
import type { RunAnswer, RunDetail } from './runAnswers';

/** The item that an answer belongs to, in the template version that its author sees. */
export interface AnswerTarget {
  runId: string;
  siteId: string;
  templateVersionId: string;
  checklistName: string;
  item: TemplateItem;
}

export interface RunFormRow {
  target: AnswerTarget;
  /** Set on the first row of each section. */
  sectionTitle: string | null;
  ownAnswer: RunAnswer | null;
  colleagueAnswers: RunAnswer[];
  /** The result of everyone's answers together. */
  result: ResponseResult | null;
  problem: CompletionProblem['kind'] | null;
}

export interface RunForm {
  run: Run;
  checklistName: string;
  /** In display order, so that a live query keeps the identity of each unchanged row. */
  rows: RunFormRow[];
}

export type DraftField = 'valueText' | 'noteText';

/** Text as typed, which is not part of the response yet. */
export interface AnswerDraft extends Partial<Record<DraftField, string>> {
  target: AnswerTarget;
}

/** By item id. */
export type AnswerDrafts = Record<string, AnswerDraft>;

export function hasInvalidNumber(draft: AnswerDraft | undefined): boolean {
  return draft?.target.item.kind === 'number' && isInvalidDecimal(draft.valueText ?? '');
}

/** Lists the indexes of the rows that keep the run from being completed. */
export function listProblemIndexes(rows: RunFormRow[], drafts: AnswerDrafts): number[] {
  return rows.flatMap(({ problem, target }, index) =>
    problem !== null || hasInvalidNumber(drafts[target.item.id]) ? [index] : [],
  );
}

export function buildRunFormRows(
  { run, version, answers }: RunDetail,
  userId: string,
): RunFormRow[] {
  const answersByItemId = groupBy(answers, ({ itemId }) => itemId);
  const problemsByItemId = new Map(
    listCompletionProblems(version.items, answers).map(({ itemId, kind }) => [itemId, kind]),
  );
  return version.items.map((item, index): RunFormRow => {
    const itemAnswers = answersByItemId.get(item.id) ?? [];
    const ownAnswer = itemAnswers.find(answer => answer.userId === userId) ?? null;
    return {
      target: {
        runId: run.id,
        siteId: run.siteId,
        checklistName: version.name,
        // Merging with a colleague's run can change the run's version. An answer keeps its own.
        templateVersionId: ownAnswer?.templateVersionId ?? version.id,
        item: ownAnswer?.item ?? item,
      },
      sectionTitle: item.section === version.items[index - 1]?.section ? null : item.section,
      ownAnswer,
      colleagueAnswers: itemAnswers.filter(answer => answer !== ownAnswer),
      result: combineResults(itemAnswers),
      problem: problemsByItemId.get(item.id) ?? null,
    };
  });
}
