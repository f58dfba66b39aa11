import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Check } from 'react-native-feather/icons/Check';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { Info } from 'react-native-feather/icons/Info';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { UploadCloud } from 'react-native-feather/icons/UploadCloud';
import type { SyncStatus } from '../../hooks/sync/useSyncStatus';
import type { Tone } from '../../styles/colors';
import { describeErrorCode } from '../../utils/errorMessages';
import { formatCount } from '../../utils/text';
import type { IconSource } from '../ui/Icon';

export interface SyncSummary {
  badgeLabel: string;
  title: string;
  message: string;
  tone: Tone;
  icon: IconSource;
}

const MAX_BADGE_COUNT = 99;

function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** Words the most pressing fact about sync, for the badge and the top of the Sync queue. */
export function summarizeSyncStatus(status: SyncStatus): SyncSummary {
  const { failedCount, waitingCount, isOnline, lastErrorCode, lastSyncedAt } = status;
  const waitingLabel = waitingCount > 0 ? `${formatBadgeCount(waitingCount)} waiting` : null;
  if (failedCount > 0) {
    return {
      badgeLabel: `${formatBadgeCount(failedCount)} failed`,
      title: `${formatCount(failedCount, 'change')} could not be sent`,
      message:
        'Nothing is lost. Failed changes stay on this phone until you retry or discard them.',
      tone: 'danger',
      icon: AlertTriangle,
    };
  }
  if (!isOnline) {
    return {
      badgeLabel: waitingLabel ?? 'Offline',
      title: 'You are offline',
      message: 'Keep working. Everything is saved on this phone and is sent when you reconnect.',
      tone: 'warning',
      icon: CloudOff,
    };
  }
  if (lastErrorCode) {
    return {
      badgeLabel: waitingLabel ?? 'Not synced',
      title: 'Cannot sync right now',
      message: `${describeErrorCode(lastErrorCode)} Shiftproof keeps trying by itself.`,
      tone: 'warning',
      icon: CloudOff,
    };
  }
  if (waitingLabel) {
    return {
      badgeLabel: waitingLabel,
      title: `Sending ${formatCount(waitingCount, 'change')}`,
      message: 'You can keep working while they are sent.',
      tone: 'primary',
      icon: UploadCloud,
    };
  }
  if (status.noticeCount > 0) {
    return {
      badgeLabel: `${formatBadgeCount(status.noticeCount)} to check`,
      title: `${formatCount(status.noticeCount, 'change was', 'changes were')} replaced`,
      message: 'The rest of your work on this phone has reached the server.',
      tone: 'warning',
      icon: Info,
    };
  }
  if (!lastSyncedAt) {
    return {
      badgeLabel: 'Syncing',
      title: 'Getting your sites ready',
      message: 'Shiftproof is downloading what you need to work without a connection.',
      tone: 'primary',
      icon: RefreshCw,
    };
  }
  return {
    badgeLabel: 'Synced',
    title: 'Everything is synced',
    message: 'All your work on this phone has reached the server.',
    tone: 'success',
    icon: Check,
  };
}
