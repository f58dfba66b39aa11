import { isStreamLoaded } from '../../database/queries/streams';
import { useLiveQuery } from '../app/useLiveQuery';

/**
 * Returns false until the first pull of an organisation or a site has finished, when a screen shows
 * a skeleton instead of its empty state. Returns undefined while the answer is being read.
 */
export function useIsStreamLoaded(streamId: string): boolean | undefined {
  return useLiveQuery(isStreamLoaded, streamId);
}
