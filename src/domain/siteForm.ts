import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_RADIUS_M, MIN_RADIUS_M } from '../config/limits';
import type { Schemas } from '../types/api';
import { formatCoordinates, parseCoordinates } from './coordinates';
import { parseDecimal } from './decimal';
import { MIDNIGHT } from './siteTime';
import { isUniqueName } from './textSchemas';
import { getDefaultTimeZone, isSupportedTimeZone } from './timeZones';

export type SiteSettings = Omit<Schemas['SiteCreate'], 'action' | 'archived' | 'updatedAt'>;

const DEFAULT_RADIUS_M = 100;
const RADIUS_MESSAGE = 'Choose a radius between 25 m and 1,000 m';

const centreSchema = z
  .string()
  .trim()
  .min(1, 'Use your location or paste the coordinates')
  .transform((text, context) => {
    const coordinates = parseCoordinates(text);
    if (!coordinates) {
      context.addIssue('Use coordinates, like 51.5072, -0.1276');
    }
    return coordinates ?? z.NEVER;
  });

export const siteFormSchema = z
  .object({
    name: z.string().trim().min(1, 'Enter a name for the site').max(MAX_NAME_LENGTH),
    regionId: z.string().nullable(),
    centre: centreSchema,
    radiusM: z
      .string()
      .transform(parseDecimal)
      .pipe(
        z.int(RADIUS_MESSAGE).min(MIN_RADIUS_M, RADIUS_MESSAGE).max(MAX_RADIUS_M, RADIUS_MESSAGE),
      ),
    timezone: z.string().refine(isSupportedTimeZone, 'Choose a nearby city with the same time'),
    supervisorId: z.string().nullable(),
    dayStart: z.string(),
  })
  .transform(({ centre, ...fields }): SiteSettings => ({ ...fields, ...centre }));

export type SiteFormValues = z.input<typeof siteFormSchema>;

export function createSiteFormValues(
  site: SiteSettings | undefined,
  phoneTimeZone: string,
): SiteFormValues {
  return {
    name: site?.name ?? '',
    regionId: site?.regionId ?? null,
    centre: site ? formatCoordinates(site) : '',
    radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
    timezone: site?.timezone ?? getDefaultTimeZone(phoneTimeZone),
    supervisorId: site?.supervisorId ?? null,
    dayStart: site?.dayStart ?? MIDNIGHT,
  };
}

export function createRegionFormSchema(
  otherNames: readonly string[],
): z.ZodObject<{ name: z.ZodString }> {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name for the region')
      .max(MAX_NAME_LENGTH)
      .refine(name => isUniqueName(name, otherNames), 'There is already a region with this name'),
  });
}
