import assert from 'node:assert/strict';
import type { PushEntry } from '../../src/types/api';
import type { Device } from './device';
import type { ProcessedEntry, ServerDocuments } from './serverState';

type Fields = Record<string, unknown>;
type Payload<Name> = Extract<PushEntry, { collection: Name }>['payload'];

interface Write {
  entry: PushEntry;
  userId: string;
}

/** The field in which the server records who created a document. */
const AUTHOR_FIELDS: Partial<Record<PushEntry['collection'], string>> = {
  acknowledgements: 'userId',
  comments: 'authorId',
  handovers: 'fromUserId',
  incidents: 'reporterId',
  media: 'authorId',
  tasks: 'createdBy',
  templateVersions: 'createdBy',
};

/** The server corrects, filters or withholds these fields. */
const ADJUSTED_FIELDS: Partial<Record<PushEntry['collection'], string[]>> = {
  handovers: ['createdAt', 'carriedTaskIds', 'incidentIds'],
  shifts: ['updatedAt'],
  templateVersions: ['baseVersionId'],
};

function omitFields(fields: object, names: string[]): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

function getRunFields(payload: Payload<'runs'>, userId: string, current: Fields): Fields {
  switch (payload.action) {
    case 'start': {
      const isOpened =
        !current.status || (current.status === 'abandoned' && payload.schedule === 'daily');
      const status = isOpened ? { status: 'in_progress', endedBy: null, abandonReason: null } : {};
      return { forDate: payload.forDate, schedule: payload.schedule, ...status };
    }
    case 'complete': {
      const { completedAt, templateVersionId } = payload;
      const ending = { status: 'completed', endedBy: userId, abandonReason: null };
      return { ...ending, completedAt, templateVersionId };
    }
    case 'abandon':
      return { status: 'abandoned', endedBy: userId, abandonReason: payload.reason };
    case 'locate':
      return {};
  }
}

/** Returns the fields that an applied entry sets. It shares no code with the app or the server. */
function getWrittenFields({ entry, userId }: Write, current: Fields): Fields {
  const { collection, payload } = entry;
  if (collection === 'runs') {
    return getRunFields(payload, userId, current);
  }
  switch (payload?.action) {
    case 'create': {
      const authorField = AUTHOR_FIELDS[collection];
      return {
        ...omitFields(payload, ['action', ...(ADJUSTED_FIELDS[collection] ?? [])]),
        ...(authorField && { [authorField]: userId }),
        ...(collection === 'tasks' && { status: 'open' }),
      };
    }
    case 'edit':
      return payload.changes;
    case 'changeStatus':
      return payload.status === 'done'
        ? { status: 'done', completedAt: payload.changedAt, completedBy: userId }
        : { status: payload.status, completedAt: null, completedBy: null };
    case 'answer': {
      // Every item of the simulation has the kind `passfail`.
      const result = payload.value === null ? null : payload.value ? 'pass' : 'fail';
      return { ...omitFields(payload, ['action', 'notApplicable']), userId, result };
    }
    case 'resolve': {
      const { resolvedAt, note } = payload;
      return { resolved: true, resolvedBy: userId, resolvedAt, resolutionNote: note };
    }
    case 'clockIn':
    case 'clockOut': {
      const { deviceTime, reason, locationFix } = payload;
      const clockInId = payload.action === 'clockOut' ? payload.clockInId : null;
      return { userId, deviceTime, reason, clockInId, lat: locationFix?.lat ?? null };
    }
    default:
      return {};
  }
}

/** Lists the applied entries in the server's order. A delayed request may apply a discarded one. */
function listAppliedWrites(devices: Device[], processed: Map<string, ProcessedEntry>): Write[] {
  return devices
    .flatMap(({ account: { userId }, writtenEntries, discardedEntries }) =>
      [...writtenEntries.values(), ...discardedEntries].flatMap(entry => {
        const { outcome, batchIndex = 0 } = processed.get(entry.id) ?? {};
        return outcome === 'applied' ? [{ entry, userId, batchIndex }] : [];
      }),
    )
    .sort((a, b) => a.batchIndex - b.batchIndex || a.entry.sequence - b.entry.sequence)
    .map(({ entry, userId }) => ({ entry: entry as PushEntry, userId }));
}

/** Checks that each field on the server holds what the last applied entry that set it wrote. */
export function checkValues(
  devices: Device[],
  processedEntries: Map<string, ProcessedEntry>,
  documents: ServerDocuments,
): void {
  const expectedById = new Map<string, Fields>();
  for (const write of listAppliedWrites(devices, processedEntries)) {
    const current = expectedById.get(write.entry.docId) ?? {};
    expectedById.set(write.entry.docId, { ...current, ...getWrittenFields(write, current) });
  }
  for (const [collection, collectionDocuments] of Object.entries(documents)) {
    for (const document of collectionDocuments) {
      const name = `${collection} ${document.id}`;
      const expected = { ...document, ...expectedById.get(document.id) };
      assert.deepEqual({ [name]: document }, { [name]: expected });
    }
  }
}
