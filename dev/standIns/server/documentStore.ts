import type { Collection, PushEntry, Schemas } from '../../../src/types/api';

export type StoredDocument = Record<string, unknown> & { id: string; syncVersion: number };

interface StoredRecord {
  collection: Collection;
  streamId: string;
  document: StoredDocument;
  isDeleted: boolean;
}

export interface Author {
  userId: string;
  orgId: string;
  siteId?: string | null;
}

/** Returns the fields that the real server derives when it creates a document. */
function deriveFields({ collection, createdAt }: PushEntry, userId: string): object {
  const fieldsByCollection: Partial<Record<Collection, object>> = {
    sites: { createdAt },
    tasks: { status: 'open', statusUpdatedAt: createdAt, createdBy: userId, updatedAt: createdAt },
    comments: { authorId: userId },
    responses: { userId },
    media: { authorId: userId, uploadState: 'pending' },
  };
  return fieldsByCollection[collection] ?? {};
}

/** The stand-in's data: last writer wins, a done task stays done, and a replay changes nothing. */
export class DocumentStore {
  pageSize = 500;
  /** Changing it makes every cursor answer `reset: access`. */
  accessVersion = 0;
  private epoch = 0;
  private version = 0;
  private records = new Map<string, StoredRecord>();
  private outcomes = new Map<string, Schemas['EntryOutcome']>();

  find(id: string): StoredDocument | undefined {
    const record = this.records.get(id);
    return record?.isDeleted ? undefined : record?.document;
  }

  /** Creates a document, or changes the given fields of an existing one. */
  save(collection: Collection, fields: Record<string, unknown> & { id: string }): void {
    this.version += 1;
    const document: StoredDocument = {
      ...this.find(fields.id),
      ...fields,
      syncVersion: this.version,
    };
    const streamId = String(document.siteId ?? document.orgId);
    this.records.set(fields.id, { collection, streamId, document, isDeleted: false });
  }

  delete(id: string): void {
    const record = this.records.get(id);
    if (record) {
      this.version += 1;
      const document = { id, syncVersion: this.version };
      this.records.set(id, { ...record, document, isDeleted: true });
    }
  }

  /** Removes a document without telling any device, as a loss of permission does. */
  hide(id: string): void {
    this.records.delete(id);
  }

  /** Returns the function that restores the backup and starts a new epoch. */
  createBackup(): () => void {
    const { version } = this;
    const records = new Map(this.records);
    const outcomes = new Map(this.outcomes);
    return () => Object.assign(this, { version, records, outcomes, epoch: this.epoch + 1 });
  }

  predatesRestore(cursor: string): boolean {
    return !cursor.startsWith(`${this.epoch}:`);
  }

  apply(entry: PushEntry, author: Author): Schemas['EntryOutcome'] {
    const outcome = this.outcomes.get(entry.id) ?? this.applyOnce(entry, author);
    this.outcomes.set(entry.id, outcome);
    return outcome;
  }

  listDocuments(ids: string[]): Schemas['DocumentSet'] {
    const documentSet: Partial<Record<Collection, StoredDocument[]>> = {};
    for (const id of new Set(ids)) {
      const record = this.records.get(id);
      if (record && !record.isDeleted) {
        (documentSet[record.collection] ??= []).push(record.document);
      }
    }
    return documentSet as Schemas['DocumentSet'];
  }

  pull(streamId: string, since: string | null): Omit<Schemas['PullResponse'], 'serverTime'> {
    const [epoch, accessVersion, version = 0] = since
      ? since.split(':').map(Number)
      : [this.epoch, this.accessVersion];
    if (epoch !== this.epoch || accessVersion !== this.accessVersion) {
      const reset = epoch === this.epoch ? 'access' : 'epoch';
      return { documents: {}, deletions: [], cursor: '', hasMore: false, reset };
    }
    const changes = [...this.records.values()]
      .filter(record => record.streamId === streamId && record.document.syncVersion > version)
      .sort((first, second) => first.document.syncVersion - second.document.syncVersion);
    const page = changes.slice(0, this.pageSize);
    return {
      documents: this.listDocuments(page.map(record => record.document.id)),
      deletions: page
        .filter(record => record.isDeleted)
        .map(({ collection, document }) => ({ collection, id: document.id })),
      cursor: [epoch, accessVersion, page.at(-1)?.document.syncVersion ?? version].join(':'),
      hasMore: changes.length > page.length,
      reset: null,
    };
  }

  private applyOnce(entry: PushEntry, { userId, orgId, siteId }: Author): Schemas['EntryOutcome'] {
    if (entry.payload === null) {
      this.delete(entry.docId);
      return 'applied';
    }
    const { action, changes, ...fields } = entry.payload as Record<string, unknown>;
    const existing = this.find(entry.docId);
    const isOlderEdit = action === 'edit' && String(fields.updatedAt) < String(existing?.updatedAt);
    if (isOlderEdit || (action === 'changeStatus' && existing?.status === 'done')) {
      return 'superseded';
    }
    this.save(entry.collection, {
      ...(existing ?? { orgId, siteId, ...deriveFields(entry, userId) }),
      ...fields,
      ...(changes as object | undefined),
      ...(action === 'discardUpload' && { uploadState: 'failed' }),
      id: entry.docId,
    });
    return 'applied';
  }
}
