import { z } from 'zod';
import { createNameSchema, isUniqueName } from './textSchemas';

export const memberAccessSchema = z
  .object({ role: z.enum(['worker', 'supervisor', 'admin']), siteIds: z.array(z.string()) })
  .refine(({ role, siteIds }) => role === 'admin' || siteIds.length > 0, {
    path: ['siteIds'],
    message: 'Choose at least one site',
  });

export const profileSchema = z.object({ displayName: createNameSchema('Enter your name') });

export function createTeamFormSchema(
  otherNames: readonly string[],
): z.ZodObject<{ name: z.ZodString; memberIds: z.ZodArray<z.ZodString> }> {
  return z.object({
    name: createNameSchema('Enter a name for the team').refine(
      name => isUniqueName(name, otherNames),
      'There is already a team with this name',
    ),
    memberIds: z.array(z.string()),
  });
}
