import type { ReactElement } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { Clock } from 'react-native-feather/icons/Clock';
import { FileText } from 'react-native-feather/icons/FileText';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { Share } from 'react-native-feather/icons/Share';
import { useAction } from '../../hooks/app/useAction';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { exportsApi, type InspectionPack } from '../../store/api/exportsApi';
import { formatCount, joinDetails } from '../../utils/text';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';

interface PackCardProps {
  pack: InspectionPack;
  /** The downloaded fraction, or null unless this pack is downloading. */
  downloadProgress: number | null;
  isShareDisabled: boolean;
  onShare: (siteName: string) => void;
}

const STATUS_TILES = {
  queued: { icon: Clock, tone: 'neutral' },
  running: { icon: Clock, tone: 'primary' },
  ready: { icon: FileText, tone: 'success' },
  failed: { icon: AlertCircle, tone: 'danger' },
} as const;

function formatFileSize(sizeBytes: number): string {
  return `${Math.max(0.1, sizeBytes / 1_000_000).toFixed(1)} MB`;
}

function LabelledProgress({ label, fraction }: { label: string; fraction: number }): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" aria-hidden>
        <Typography variant="label">{label}</Typography>
        <Typography variant="label" color="textMuted">
          {Math.round(fraction * 100)}%
        </Typography>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

export function PackCard({
  pack,
  downloadProgress,
  isShareDisabled,
  onShare,
}: PackCardProps): ReactElement {
  const { org, sites } = useWorkspace();
  const { getName } = useMembers();
  const { formatDate, formatDayAndTime } = useTimeFormat();
  const [retryPack] = exportsApi.useRetryPackMutation();
  const retry = useAction(() => retryPack({ orgId: org.id, packId: pack.id }).unwrap());
  const siteName = sites.find(site => site.id === pack.siteId)?.name ?? org.name;
  const period = `${formatDate(pack.fromDate)} – ${formatDate(pack.toDate)}`;

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile {...STATUS_TILES[pack.status]} />
        <Column gap="none" grow>
          <Typography variant="rowTitle">{siteName}</Typography>
          <Typography>{period}</Typography>
          <Typography variant="detail" color="textMuted">
            {joinDetails(getName(pack.requestedBy), formatDayAndTime(pack.requestedAt))}
          </Typography>
        </Column>
      </Row>
      {pack.status === 'queued' && <LabelledProgress label="Waiting to start" fraction={0} />}
      {pack.status === 'running' && (
        <LabelledProgress label="Building the pack" fraction={pack.progressPercent / 100} />
      )}
      {pack.status === 'failed' && (
        <>
          <Typography color="danger">
            This pack could not be built. Your records are safe. Try again, or choose fewer days.
          </Typography>
          <Button
            label="Try again"
            accessibilityLabel={`Try again: ${siteName}, ${period}`}
            icon={RefreshCw}
            variant="secondary"
            compact
            loading={retry.isRunning}
            onPress={retry.run}
          />
        </>
      )}
      {pack.status === 'ready' && (
        <>
          <Typography variant="detail" color="textMuted">
            {joinDetails(
              formatCount(pack.pageCount ?? 0, 'page'),
              formatFileSize(pack.sizeBytes ?? 0),
              `kept until ${formatDayAndTime(pack.expiresAt)}`,
            )}
          </Typography>
          {downloadProgress === null ? (
            <Button
              label="Share PDF"
              accessibilityLabel={`Share PDF: ${siteName}, ${period}`}
              icon={Share}
              variant="secondary"
              compact
              disabled={isShareDisabled}
              onPress={() => onShare(siteName)}
            />
          ) : (
            <LabelledProgress label="Downloading" fraction={downloadProgress} />
          )}
        </>
      )}
    </Card>
  );
}
