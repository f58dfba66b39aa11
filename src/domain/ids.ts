import { v5 as uuidV5 } from 'uuid';

const DERIVED_ID_NAMESPACE = '6f0c1d52-7a44-4b0e-9d0b-5c3a8e21f7a9';

/** Returns the same id on every device and on the server, so that replays create no duplicate. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join(':').toLowerCase(), DERIVED_ID_NAMESPACE);
}

export function deriveDailyRunId(templateId: string, siteId: string, forDate: string): string {
  return deriveId(templateId, siteId, forDate);
}

export function deriveResponseId(runId: string, itemId: string, userId: string): string {
  return deriveId(runId, itemId, userId);
}

export function deriveCorrectiveTaskId(runId: string, itemId: string): string {
  return deriveId(runId, itemId);
}

export function deriveAcknowledgementId(handoverId: string, userId: string): string {
  return deriveId(handoverId, userId);
}
