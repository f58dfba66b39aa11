import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_INVITE_COUNT } from '../config/limits';
import type { Schemas } from '../types/api';
import { EMAIL_PATTERN } from './accountForms';
import { memberAccessSchema } from './memberForms';

export interface EmailList {
  /** In lower case, without duplicates. */
  emails: string[];
  invalidEntries: string[];
}

const MAX_TEXT_LENGTH = 10_000;
// An unquoted name may start with one surname and a comma, as in "Park, Jon <address>".
const NAMED_ADDRESS_PATTERN =
  /(?:^|[\s,;])(?:"[^"\n]*" *|[^\s<>;,]*|(?:[^\s@<>;,.]+, *)?[^@<>;,\n]{0,100})<([^<>\n]*)>/g;

function isEmail(entry: string): boolean {
  return entry.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(entry);
}

/** Splits on spaces only when that leaves addresses, so "Jon Park" is reported as one entry. */
function splitOnSpaces(entry: string): string[] {
  const words = entry.split(/\s+/);
  return words.every(word => word.includes('@')) ? words : [entry];
}

/** Reads addresses as they are pasted: between commas, semicolons or lines, or as `Name <address>`. */
export function parseEmailList(text: string): EmailList {
  const entries = text
    .replace(NAMED_ADDRESS_PATTERN, ',$1,')
    .split(/[,;\t\r\n]/)
    .map(entry => entry.trim())
    .filter(entry => entry !== '')
    .flatMap(splitOnSpaces)
    .map(entry => entry.replace(/^mailto:/i, ''));
  return {
    emails: [...new Set(entries.filter(isEmail).map(email => email.toLowerCase()))],
    invalidEntries: [...new Set(entries.filter(entry => !isEmail(entry)))],
  };
}

function describeInvalidEntries(entries: string[]): string {
  return `Not a valid email: ${entries.map(entry => `“${entry}”`).join(', ')}.`;
}

function findListProblem({ emails, invalidEntries }: EmailList): string | null {
  const entryCount = emails.length + invalidEntries.length;
  if (entryCount > MAX_INVITE_COUNT) {
    return `Invite up to ${MAX_INVITE_COUNT} people at a time. This list has ${entryCount}.`;
  }
  if (invalidEntries.length > 0) {
    return describeInvalidEntries(invalidEntries);
  }
  return emails.length === 0 ? 'Enter an email like name@example.com' : null;
}

/** Names each address that the server did not invite. Empty when it invited them all. */
export function describeSkippedEmails(response: Schemas['InviteResponse']): string {
  const { memberEmails, invalidEmails } = response;
  return [
    memberEmails.length > 0 && `Already a member: ${memberEmails.join(', ')}.`,
    invalidEmails.length > 0 && describeInvalidEntries(invalidEmails),
  ]
    .filter(Boolean)
    .join(' ');
}

const emailListSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `This list is too long. Invite up to ${MAX_INVITE_COUNT} people at a time.`)
  .transform((text, context) => {
    const emailList = parseEmailList(text);
    const problem = findListProblem(emailList);
    if (problem) {
      context.addIssue(problem);
    }
    return emailList.emails;
  });

export const newInviteSchema = memberAccessSchema.safeExtend({
  emails: emailListSchema,
  teamIds: z.array(z.string()),
});

export type InviteFormValues = z.input<typeof newInviteSchema>;
export type InviteFormOutput = z.output<typeof newInviteSchema>;
