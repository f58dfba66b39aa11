import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PARAGRAPH_LENGTH, MAX_TITLE_LENGTH } from '../config/limits';
import type { Schemas, TemplateItem } from '../types/api';
import { parseDecimal } from './decimal';

type ItemKind = Schemas['ItemKind'];

export type ItemDetails = Omit<TemplateItem, 'id'>;

export const ITEM_KINDS = ['passfail', 'number', 'text', 'photo', 'signature', 'scan'] as const;

/** Only an answer that can fail can create a corrective task. */
export function canBeCritical(kind: ItemKind): boolean {
  return kind === 'passfail' || kind === 'number' || kind === 'scan';
}

const fieldsSchema = z.object({
  label: z.string().trim().min(1, 'Say what to check').max(MAX_TITLE_LENGTH),
  kind: z.enum(ITEM_KINDS),
  section: z.string().trim().max(MAX_NAME_LENGTH),
  guidance: z.string().trim().max(MAX_PARAGRAPH_LENGTH),
  required: z.boolean(),
  critical: z.boolean(),
  safetyCritical: z.boolean(),
  min: z.string().trim(),
  max: z.string().trim(),
  unit: z.string().trim().max(MAX_NAME_LENGTH),
  expectedCode: z.string().trim().max(MAX_PARAGRAPH_LENGTH),
});

export type ItemFormValues = z.infer<typeof fieldsSchema>;

function checkKindFields(values: ItemFormValues, context: z.RefinementCtx): void {
  function addIssue(name: keyof ItemFormValues, message: string): void {
    context.addIssue({ code: 'custom', path: [name], message });
  }

  if (values.kind === 'scan' && values.critical && !values.expectedCode) {
    addIssue('expectedCode', 'A critical scan needs a code to compare with');
  }
  if (values.kind !== 'number') {
    return;
  }
  for (const name of ['min', 'max'] as const) {
    if (values[name] && parseDecimal(values[name]) === null) {
      addIssue(name, 'Enter a number, like 5 or -18.5');
    }
  }
  const min = parseDecimal(values.min);
  const max = parseDecimal(values.max);
  if (min !== null && max !== null && min > max) {
    addIssue('max', 'The maximum cannot be below the minimum');
  }
  if (values.critical && !values.min && !values.max) {
    addIssue('max', 'A critical reading needs a minimum or a maximum');
  }
}

/** Drops what was typed for another kind. */
function convertToDetails(values: ItemFormValues): ItemDetails {
  const isNumber = values.kind === 'number';
  const critical = values.critical && canBeCritical(values.kind);
  return {
    label: values.label,
    kind: values.kind,
    section: values.section || null,
    guidance: values.guidance || null,
    required: values.required,
    critical,
    safetyCritical: critical && values.safetyCritical,
    min: isNumber ? parseDecimal(values.min) : null,
    max: isNumber ? parseDecimal(values.max) : null,
    unit: isNumber ? values.unit || null : null,
    expectedCode: values.kind === 'scan' ? values.expectedCode || null : null,
  };
}

export const itemFormSchema = fieldsSchema.superRefine(checkKindFields).transform(convertToDetails);

/** Fields that `item` lacks take the defaults of a new item. */
export function createItemFormValues(item: Partial<ItemDetails>): ItemFormValues {
  return {
    label: item.label ?? '',
    kind: item.kind ?? 'passfail',
    section: item.section ?? '',
    guidance: item.guidance ?? '',
    required: item.required ?? true,
    critical: item.critical ?? false,
    safetyCritical: item.safetyCritical ?? false,
    min: String(item.min ?? ''),
    max: String(item.max ?? ''),
    unit: item.unit ?? '',
    expectedCode: item.expectedCode ?? '',
  };
}
