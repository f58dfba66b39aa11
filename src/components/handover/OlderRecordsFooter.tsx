import type { ReactElement } from 'react';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import type { OlderRecords } from '../../hooks/handover/useOlderRecords';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Typography } from '../ui/Typography';

interface OlderRecordsFooterProps {
  records: OlderRecords;
}

export function OlderRecordsFooter({ records }: OlderRecordsFooterProps): ReactElement | null {
  const { pages, hasNextPage, isLoading, error, loadNextPage } = records;
  if (!hasNextPage) {
    return pages.length === 0 ? null : (
      <Typography variant="detail" color="textMuted" align="center">
        That is this site’s whole history
      </Typography>
    );
  }
  if (error && !isLoading) {
    return <ErrorState compact error={error} onRetry={loadNextPage} />;
  }
  return (
    <Button
      label={pages.length === 0 ? 'Show older than 30 days' : 'Show older'}
      variant="secondary"
      icon={ChevronDown}
      compact
      loading={isLoading}
      onPress={loadNextPage}
    />
  );
}
