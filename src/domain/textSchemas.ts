import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_PARAGRAPH_LENGTH } from '../config/limits';

export function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`);
}

export function createParagraphSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_PARAGRAPH_LENGTH, 'Use 2,000 characters or fewer');
}

/** Ignores letter case. */
export function isUniqueName(name: string, otherNames: readonly string[]): boolean {
  return !otherNames.some(otherName => otherName.toLowerCase() === name.toLowerCase());
}
