import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Check } from 'react-native-feather/icons/Check';
import { findHandoverRecord, type HandoverRecord } from '../../database/queries/handovers';
import { useAction } from '../../hooks/app/useAction';
import { useDoubleTapGuard } from '../../hooks/app/useDoubleTapGuard';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useToast } from '../../hooks/app/useToast';
import { useWriteContext } from '../../hooks/app/useWriteContext';
import { useMembers } from '../../hooks/sites/useMembers';
import { acknowledgeHandover } from '../../services/handovers';
import { handoverHistoryApi } from '../../store/api/handoverHistoryApi';
import { OtherSiteBanner } from '../app/OtherSiteBanner';
import { RecordWorkspaceProvider } from '../app/RecordWorkspaceProvider';
import { MissingRecord } from '../sync/MissingRecord';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { HandoverContent } from './HandoverContent';

interface HandoverPageProps {
  handoverId: string;
  header: ReactElement;
  /** True when the page opens under a button, whose double tap must not acknowledge it unread. */
  delaysButton?: boolean;
  /** Moves on after the acknowledgement. Without it, the page stays. */
  onDone?: () => void;
}

interface LoadedPageProps extends Omit<HandoverPageProps, 'handoverId'> {
  record: HandoverRecord;
  isOnDevice: boolean;
}

function LoadedPage({
  record,
  isOnDevice,
  header,
  delaysButton,
  onDone,
}: LoadedPageProps): ReactElement {
  const { handover, acknowledgements } = record;
  const context = useWriteContext(handover.orgId);
  const { getName } = useMembers();
  const { showSuccess } = useToast();
  const isDisabled = useDoubleTapGuard(useIsFocused(), delaysButton);
  const isNew =
    isOnDevice &&
    handover.fromUserId !== context.userId &&
    !acknowledgements.some(({ userId }) => userId === context.userId);

  const acknowledge = useAction(async () => {
    await acknowledgeHandover(context, handover, getName(handover.fromUserId));
    showSuccess('Handover acknowledged');
    onDone?.();
  });

  const footer = (isNew || onDone) && (
    <Button
      label="Acknowledge"
      icon={Check}
      disabled={isDisabled}
      loading={acknowledge.isRunning}
      onPress={acknowledge.run}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <OtherSiteBanner />
      <HandoverContent record={record} isNew={isNew} isOnDevice={isOnDevice} />
    </Screen>
  );
}

/** A whole screen for one handover, of any site. One that is not on the device is read-only. */
export function HandoverPage({ handoverId, ...pageProps }: HandoverPageProps): ReactElement {
  const localRecord = useLiveQuery(findHandoverRecord, handoverId);
  const isMissing = localRecord === null;
  const query = handoverHistoryApi.useGetHandoverRecordQuery(handoverId, { skip: !isMissing });
  const record = localRecord ?? query.currentData;
  const placeholder = (
    <Screen header={pageProps.header}>
      {isMissing && <MissingRecord noun="handover" query={query} />}
    </Screen>
  );
  if (!record) {
    return placeholder;
  }
  return (
    <RecordWorkspaceProvider record={record.handover} fallback={placeholder}>
      <LoadedPage record={record} isOnDevice={!isMissing} {...pageProps} />
    </RecordWorkspaceProvider>
  );
}
