import type { Schemas } from '../types/api';
import { isTaskCarried } from './taskStatus';
import { isTaskOpen } from './tasks';

type AuditEvent = Pick<Schemas['AuditEventDocument'], 'action' | 'deviceTime' | 'serverTime'>;

interface TaskHistory {
  task: { status: Schemas['TaskStatus']; assigneeId: string | null };
  auditEvents: AuditEvent[];
  /** The handovers that carried the task. */
  handovers: { createdAt: string }[];
}

/** An event's device time may be wrong, but the event cannot have happened after it arrived. */
export function getEventTime({ deviceTime, serverTime }: AuditEvent): string {
  return Date.parse(deviceTime) < Date.parse(serverTime) ? deviceTime : serverTime;
}

/** A worker may take an open task that is unassigned, or that a handover carried over. */
export function canTakeTask(
  { task, auditEvents, handovers }: TaskHistory,
  userId: string,
): boolean {
  if (!isTaskOpen(task) || task.assigneeId === userId) {
    return false;
  }
  const reassignments = auditEvents.filter(({ action }) => action === 'reassigned');
  const reassignedAt = reassignments.map(getEventTime).sort().pop() ?? null;
  const carriedTimes = handovers.map(({ createdAt }) => createdAt);
  return task.assigneeId === null || isTaskCarried(carriedTimes, reassignedAt);
}
