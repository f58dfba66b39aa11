import { useState } from 'react';
import { type ServerFile, shareDownload } from '../../services/shareDownload';
import { useAction } from '../app/useAction';
import { useAdapters } from '../app/useAdapters';
import { useUserServices } from '../app/useUserServices';

export interface ShareDownload {
  /** Never rejects. A call made while another is running is ignored. */
  share: (file: ServerFile) => Promise<void>;
  isSharing: boolean;
  /** The downloaded fraction of the current file, from 0 to 1. */
  progress: number;
}

/** Sends a server file to the share sheet. A failure goes to `onError`, or to an error toast. */
export function useShareDownload(onError?: (error: unknown) => void): ShareDownload {
  const { shareSheet } = useAdapters();
  const { apiClient } = useUserServices();
  const [progress, setProgress] = useState(0);

  const { run, isRunning } = useAction((file: ServerFile) => {
    setProgress(0);
    return shareDownload(shareSheet, apiClient, file, setProgress);
  }, onError);

  return { share: run, isSharing: isRunning, progress };
}
