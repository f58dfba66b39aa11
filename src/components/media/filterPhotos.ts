import type { MediaSource } from '../../services/media/download';

/** Leaves out the signatures of an answer's media. */
export function filterPhotos<Item extends MediaSource>(media: readonly Item[] = []): Item[] {
  return media.filter(({ kind }) => kind === 'photo');
}
