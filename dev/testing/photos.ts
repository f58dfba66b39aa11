import { randomUUID } from 'node:crypto';
import type { CapturedMedia } from '../../src/services/media/capture';

export function createPhoto(): CapturedMedia {
  const id = randomUUID();
  const capturedAt = new Date().toISOString();
  return { id, kind: 'photo', width: 800, height: 600, capturedAt, localPath: `media/${id}.jpg` };
}
