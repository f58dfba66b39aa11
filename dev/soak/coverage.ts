import type { Device } from './device';
import { listCriticalFailures, pullEverything, readProcessedEntries } from './serverState';
import type { Tenant } from './tenant';

/** Without these events, the invariants would hold whatever the code did. */
export const COVERED_EVENTS = [
  'criticalFailure',
  'doneTask',
  'conflict',
  'tokenRefresh',
  'lostRefreshResponse',
] as const;

export type EventCounts = Record<(typeof COVERED_EVENTS)[number], number>;

export async function countEvents(tenant: Tenant, devices: Device[]): Promise<EventCounts> {
  const documents = await pullEverything(tenant, tenant.admin);
  const processedEntries = [...(await readProcessedEntries(tenant)).values()];
  const refreshFaults = devices.flatMap(device => device.network.refreshFaults);
  return {
    criticalFailure: listCriticalFailures(documents).length,
    doneTask: documents.tasks.filter(task => task.status === 'done').length,
    conflict: processedEntries.filter(entry => entry.outcome === 'superseded').length,
    tokenRefresh: refreshFaults.filter(fault => fault === null).length,
    lostRefreshResponse: refreshFaults.filter(fault => fault === 'lostResponse').length,
  };
}
