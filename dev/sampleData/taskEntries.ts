import { randomUUID } from 'node:crypto';
import type { PushEntry, Schemas } from '../../src/types/api';
import { createEntry } from '../api/account';

export function createStatusEntry(
  taskId: string,
  fromStatus: Schemas['TaskStatus'],
  status: Schemas['TaskStatus'],
  changedAt: string,
): PushEntry {
  const payload = { action: 'changeStatus' as const, fromStatus, status, changedAt };
  return createEntry('tasks', { ...payload, locationFix: null }, taskId, changedAt);
}

export function createCommentEntry(taskId: string, body: string, createdAt: string): PushEntry {
  const payload = { action: 'create' as const, taskId, body, createdAt };
  return createEntry('comments', payload, randomUUID(), createdAt);
}
