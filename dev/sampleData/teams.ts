import { createEntry, pushEntries } from '../api/account';
import type { SampleOrg } from './people';
import type { SampleSite } from './sites';

/** Gives each site a team of the two workers who open and close it. */
export function loadTeams(
  { admin, orgId }: SampleOrg,
  sites: SampleSite[],
  now: string,
): Promise<void> {
  const entries = sites.map(({ name, earlyWorker, lateWorker }) =>
    createEntry('teams', {
      action: 'create',
      name: `${name} keyholders`,
      memberIds: [earlyWorker.userId, lateWorker.userId],
      updatedAt: now,
    }),
  );
  return pushEntries(admin, { orgId }, entries);
}
