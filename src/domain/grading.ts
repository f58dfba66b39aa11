import type { Schemas, TemplateItem } from '../types/api';
import { MANUAL_SCAN_FORMAT, matchesExpectedCode } from './barcode';

export type ResponseResult = Schemas['ResponseResult'];
export type Answer = Pick<Schemas['ResponseAnswer'], 'value' | 'notApplicable' | 'scanFormat'>;

function isPassing(item: TemplateItem, { value, scanFormat }: Answer): boolean {
  if (item.kind === 'passfail') {
    return value === true;
  }
  if (item.kind === 'number') {
    return Number(value) >= (item.min ?? -Infinity) && Number(value) <= (item.max ?? Infinity);
  }
  if (item.kind === 'scan' && item.expectedCode !== null) {
    const scan = { value: String(value), format: scanFormat ?? MANUAL_SCAN_FORMAT };
    return matchesExpectedCode(scan, item.expectedCode);
  }
  return true;
}

/** Returns null for an unanswered item. */
export function gradeAnswer(item: TemplateItem, answer: Answer): ResponseResult | null {
  if (answer.notApplicable) {
    return 'na';
  }
  if (answer.value === null || String(answer.value).trim() === '') {
    return null;
  }
  return isPassing(item, answer) ? 'pass' : 'fail';
}

/** Only these items count towards the score. */
export function canFail(item: TemplateItem): boolean {
  return (
    item.kind === 'passfail' ||
    (item.kind === 'number' && (item.min !== null || item.max !== null)) ||
    (item.kind === 'scan' && item.expectedCode !== null)
  );
}
