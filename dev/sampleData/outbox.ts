import { randomUUID } from 'node:crypto';
import type { PushEntry, Schemas } from '../../src/types/api';
import { groupBy } from '../../src/utils/arrays';
import { type Account, createEntry, pushEntries } from '../api/account';
import { uploadMediaFile } from '../api/media';
import type { SampleImage } from './images';

export interface MediaParent {
  parentCollection: Schemas['MediaParent'];
  parentId: string;
}

/** Collects the writes of one site's people. It drops whatever would happen after the present. */
export interface SampleOutbox {
  hasHappened(instant: string): boolean;
  add(author: Account, entry: PushEntry): void;
  addImage(author: Account, parent: MediaParent, image: SampleImage, capturedAt: string): void;
  /** Pushes one author's entries at a time, so flush between writes that depend on another's. */
  flush(): Promise<void>;
}

export function createSampleOutbox(orgId: string, siteId: string, now: string): SampleOutbox {
  const writes: { author: Account; entry: PushEntry; image?: SampleImage }[] = [];

  function hasHappened(instant: string): boolean {
    return instant <= now;
  }

  function add(author: Account, entry: PushEntry, image?: SampleImage): void {
    if (hasHappened(entry.createdAt)) {
      writes.push({ author, entry, image });
    }
  }

  function addImage(
    author: Account,
    parent: MediaParent,
    image: SampleImage,
    capturedAt: string,
  ): void {
    const { kind, width, height } = image;
    const payload = { action: 'create' as const, kind, ...parent, width, height, capturedAt };
    add(author, createEntry('media', payload, randomUUID(), capturedAt), image);
  }

  async function flush(): Promise<void> {
    for (const [author, authorWrites] of groupBy(writes.splice(0), write => write.author)) {
      const entries = authorWrites.map(({ entry }) => entry);
      await pushEntries(author, { orgId, siteId }, entries);
      for (const { entry, image } of authorWrites) {
        if (image) {
          await uploadMediaFile(author, orgId, entry.docId, await image.render());
        }
      }
    }
  }

  return { hasHappened, add, addImage, flush };
}
