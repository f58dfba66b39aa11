import { MAX_TITLE_LENGTH } from '../config/limits';
import type { Schemas, TemplateItem } from '../types/api';
import { groupBy } from '../utils/arrays';
import { DAY_MS } from '../utils/durations';
import { canFail, type ResponseResult } from './grading';
import { deriveCorrectiveTaskId } from './ids';

/** One person's answer, with the item as their template version defined it. */
export interface GradedAnswer {
  item: TemplateItem;
  result: ResponseResult | null;
  note: string | null;
}

export interface RunScore {
  passCount: number;
  failCount: number;
  notApplicableCount: number;
  /** Null when no item that can fail was passed or failed. */
  percent: number | null;
}

export interface CompletionProblem {
  itemId: string;
  kind: 'unanswered' | 'note_required';
}

export interface CorrectiveTaskPlan {
  id: string;
  sourceItemId: string;
  title: string;
  description: string;
  priority: Schemas['TaskPriority'];
  dueAt: string;
}

const RESULT_PRECEDENCE: ResponseResult[] = ['fail', 'pass', 'na'];
const CORRECTIVE_TASK_DUE_MS = DAY_MS;

/** Returns an item's result from everyone's answers. A pass never erases a colleague's fail. */
export function combineResults(
  answers: readonly { result: ResponseResult | null }[],
): ResponseResult | null {
  return RESULT_PRECEDENCE.find(result => answers.some(answer => answer.result === result)) ?? null;
}

export function calculatePercent(passCount: number, failCount: number): number | null {
  if (passCount + failCount === 0) {
    return null;
  }
  // One failure among hundreds of passes must not round up to 100%.
  const maxPercent = failCount > 0 ? 99 : 100;
  return Math.min(maxPercent, Math.round((100 * passCount) / (passCount + failCount)));
}

export function calculateScore(answers: readonly GradedAnswer[]): RunScore {
  const scoredAnswers = answers.filter(({ item, result }) => canFail(item) || result === 'na');
  const results = [...groupBy(scoredAnswers, ({ item }) => item.id).values()].map(combineResults);
  const passCount = results.filter(result => result === 'pass').length;
  const failCount = results.filter(result => result === 'fail').length;
  const notApplicableCount = results.filter(result => result === 'na').length;
  const percent = calculatePercent(passCount, failCount);
  return { passCount, failCount, notApplicableCount, percent };
}

/** Lists, in display order, what keeps a run of `items` from being completed. */
export function listCompletionProblems(
  items: readonly TemplateItem[],
  answers: readonly GradedAnswer[],
): CompletionProblem[] {
  const answersByItemId = groupBy(answers, ({ item }) => item.id);
  return items.flatMap((item): CompletionProblem[] => {
    const itemAnswers = answersByItemId.get(item.id) ?? [];
    const result = combineResults(itemAnswers);
    if (result === null && item.required) {
      return [{ itemId: item.id, kind: 'unanswered' }];
    }
    if (result === 'na' && item.critical && !itemAnswers.some(answer => answer.note)) {
      return [{ itemId: item.id, kind: 'note_required' }];
    }
    return [];
  });
}

/** Returns one task per failed critical item, as the server will create it. */
export function planCorrectiveTasks(
  runId: string,
  answers: readonly GradedAnswer[],
  endedAt: Date,
): CorrectiveTaskPlan[] {
  const failures = answers.filter(({ item, result }) => item.critical && result === 'fail');
  return [...groupBy(failures, ({ item }) => item.id).values()].map(itemFailures => {
    const { item, note } = itemFailures[0] as GradedAnswer;
    return {
      id: deriveCorrectiveTaskId(runId, item.id),
      sourceItemId: item.id,
      title: Array.from(`Fix: ${item.label}`).slice(0, MAX_TITLE_LENGTH).join(''),
      description: note ?? '',
      priority: item.safetyCritical ? 'critical' : 'high',
      dueAt: new Date(endedAt.getTime() + CORRECTIVE_TASK_DUE_MS).toISOString(),
    };
  });
}
