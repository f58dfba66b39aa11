import type { ReactElement } from 'react';
import { AlertCircle } from 'react-native-feather/icons/AlertCircle';
import { CloudOff } from 'react-native-feather/icons/CloudOff';
import { RefreshCw } from 'react-native-feather/icons/RefreshCw';
import { describeError } from '../../utils/errorMessages';
import { getErrorCode } from '../../utils/errors';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** Uses a card, for one section of a screen. */
  compact?: boolean;
}

/** Stands in for content that could not be loaded from the server. */
export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  const isOffline = getErrorCode(error) === 'network_unavailable';
  const state = (
    <EmptyState
      icon={isOffline ? CloudOff : AlertCircle}
      tone={isOffline ? 'warning' : 'danger'}
      title={isOffline ? 'This needs a connection' : 'This did not load'}
      message={describeError(error)}
      compact={compact}
    >
      <Button label="Retry" variant="secondary" icon={RefreshCw} compact onPress={onRetry} />
    </EmptyState>
  );
  return compact ? <Card>{state}</Card> : state;
}
