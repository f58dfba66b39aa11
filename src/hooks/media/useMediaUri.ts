import { useEffect, useState } from 'react';
import { loadMediaUri, type MediaSource } from '../../services/media/download';
import { useAdapters } from '../app/useAdapters';
import { useUserServices } from '../app/useUserServices';

export type MediaUri =
  { state: 'ready'; uri: string } | { state: 'loading' | 'not_uploaded' | 'unavailable' };

const RETRY_DELAY_MS = 10_000;

/** Finds or downloads the file, and keeps trying while the download fails. */
export function useMediaUri({ id, kind, remoteUrl }: MediaSource): MediaUri {
  const { files } = useAdapters();
  const services = useUserServices();
  const [loaded, setLoaded] = useState<{ id: string; result: MediaUri }>();

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadUri(): Promise<void> {
      const result = await loadMediaUri(files, services, { id, kind, remoteUrl }).then(
        (uri): MediaUri => (uri === null ? { state: 'not_uploaded' } : { state: 'ready', uri }),
        (): MediaUri => ({ state: 'unavailable' }),
      );
      if (isCurrent) {
        setLoaded({ id, result });
        retryTimer =
          result.state === 'unavailable' ? setTimeout(loadUri, RETRY_DELAY_MS) : undefined;
      }
    }

    void loadUri();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [files, services, id, kind, remoteUrl]);

  return loaded?.id === id ? loaded.result : { state: 'loading' };
}
