import type { Operation } from '../../src/database/client';
import { members, type Site, sites } from '../../src/database/schema/organisation';
import { canAccessSite } from '../../src/domain/permissions';
import type { Random } from '../sampleData/random';
import type { Device } from './device';

export interface StepContext {
  device: Device;
  random: Random;
  /** Unique in the run, for titles and notes. */
  text: string;
}

export interface WorkContext extends StepContext {
  /** The active site. */
  site: Site;
}

/** Something that the user does on a screen. It needs no connection. */
export interface WorkStep {
  weight: number;
  run(context: WorkContext): Promise<unknown>;
}

/** The device holds nothing that the step applies to. */
export class StepSkippedError extends Error {}

/** `query` must not order by id, because ids differ between two runs of one seed. */
export async function selectRandomRow<Row>(
  { device, random }: StepContext,
  query: Operation<Row[]>,
): Promise<Row> {
  const rows = await device.context.database.read(query);
  if (rows.length === 0) {
    throw new StepSkippedError();
  }
  return random.nextElement(rows);
}

export function selectWeightedKey<Key extends string>(
  random: Random,
  choices: Record<Key, { weight: number }>,
): Key {
  const keys = Object.keys(choices) as Key[];
  return random.nextElement(keys.flatMap(key => Array<Key>(choices[key].weight).fill(key)));
}

/** Lists the sites that the device believes its user to have. */
export function listOwnSites({ context }: Device): Promise<Site[]> {
  return context.database.read(async connection => {
    const member = (await connection.select().from(members)).find(
      ({ userId }) => userId === context.userId,
    );
    const allSites = await connection.select().from(sites).orderBy(sites.name);
    return allSites.filter(site => member && canAccessSite(member, site.id));
  });
}
