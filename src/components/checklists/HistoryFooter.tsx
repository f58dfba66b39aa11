import type { ReactElement } from 'react';
import { Archive } from 'react-native-feather/icons/Archive';
import { ChevronDown } from 'react-native-feather/icons/ChevronDown';
import type { ChecklistHistory } from '../../hooks/checklists/useChecklistHistory';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { FirstPullState } from '../sync/FirstPullState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { Column } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';
import { Typography } from '../ui/Typography';

interface HistoryFooterProps {
  history: ChecklistHistory;
}

/** What follows the loaded days: the way to earlier ones, or why there are none. */
export function HistoryFooter({ history }: HistoryFooterProps): ReactElement {
  const { days, dayCount, nextPageSource, isLoadingNextPage, nextPageError, loadNextPage } =
    history;
  const { site } = useWorkspace();

  if (!days) {
    return <FirstPullState streamId={site.id} />;
  }
  if (isLoadingNextPage) {
    return <Skeleton />;
  }
  if (nextPageSource && nextPageError) {
    return <ErrorState compact error={nextPageError} onRetry={loadNextPage} />;
  }
  const nextPageButton = nextPageSource && (
    <Button
      label="Show earlier days"
      variant="secondary"
      icon={ChevronDown}
      compact
      onPress={loadNextPage}
    />
  );
  if (days.length === 0) {
    return (
      <EmptyState
        icon={Archive}
        title={nextPageSource ? `Nothing in the last ${dayCount} days` : 'No history yet'}
        message="Finished and missed checklists are kept here, day by day."
      >
        {nextPageButton}
      </EmptyState>
    );
  }
  return (
    <Column>
      {nextPageButton}
      <Typography variant="detail" color="textMuted" align="center">
        {nextPageSource ? `Showing the last ${dayCount} days` : 'That is this site’s whole history'}
      </Typography>
    </Column>
  );
}
