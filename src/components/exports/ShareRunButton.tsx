import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Share } from 'react-native-feather/icons/Share';
import type { RunDetail } from '../../database/projections/runAnswers';
import { getRunSyncState } from '../../database/queries/runSync';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useToast } from '../../hooks/app/useToast';
import { useShareDownload } from '../../hooks/exports/useShareDownload';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { sizes } from '../../styles/metrics';
import { useColors } from '../../styles/theme';
import { IconButton } from '../ui/IconButton';

interface ShareRunButtonProps {
  detail: Pick<RunDetail, 'run' | 'version'>;
}

const UNSYNCED_MESSAGES = {
  waiting: 'This checklist has not synced yet. You can share its PDF once it has.',
  failed: 'Part of this checklist could not be sent. Open the sync queue to fix it, then share.',
};

/** The server makes the PDF, so it would lack whatever is still on this phone. */
export function ShareRunButton({ detail: { run, version } }: ShareRunButtonProps): ReactElement {
  const colors = useColors();
  const { showError } = useToast();
  const { isOnline } = useSyncStatus();
  const syncState = useLiveQuery(getRunSyncState, run.id);
  const { share, isSharing } = useShareDownload();

  function shareRun(): void {
    if (!isOnline) {
      showError('You are offline. Connect to share this checklist as a PDF.');
    } else if (syncState === 'waiting' || syncState === 'failed') {
      showError(UNSYNCED_MESSAGES[syncState]);
    } else {
      void share({
        url: `/runs/${run.id}/pdf`,
        fileName: `${run.forDate} ${version.name}.pdf`,
        mimeType: 'application/pdf',
      });
    }
  }

  if (isSharing) {
    return (
      <ActivityIndicator
        aria-label="Preparing the PDF"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return <IconButton icon={Share} label="Share as PDF" disabled={!syncState} onPress={shareRun} />;
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
