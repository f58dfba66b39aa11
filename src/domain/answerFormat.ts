import type { TemplateItem } from '../types/api';
import type { Answer, ResponseResult } from './grading';

export const RESULT_LABELS: Record<ResponseResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

type NumberFormat = Pick<TemplateItem, 'min' | 'max' | 'unit'>;

export function appendUnit(text: string, item: NumberFormat): string {
  return item.unit ? `${text} ${item.unit}` : text;
}

/** Returns "0 to 5 °C", "at least 63 °C" or "at most -18 °C", or null for an item with no limits. */
export function formatLimits(item: NumberFormat): string | null {
  if (item.min !== null && item.max !== null) {
    return appendUnit(`${item.min} to ${item.max}`, item);
  }
  if (item.min !== null) {
    return appendUnit(`at least ${item.min}`, item);
  }
  return item.max === null ? null : appendUnit(`at most ${item.max}`, item);
}

export function formatAnswer(
  item: TemplateItem,
  { value, result }: { value: Answer['value']; result: ResponseResult | null },
): string {
  if (result === null) {
    return 'Not answered';
  }
  if (result === 'na' || item.kind === 'passfail') {
    return RESULT_LABELS[result];
  }
  if (item.kind === 'photo' || item.kind === 'signature') {
    return item.kind === 'photo' ? 'Photo taken' : 'Signed';
  }
  return item.kind === 'number' ? appendUnit(String(value), item) : String(value);
}
