import { type ReactElement, useState } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Clock } from 'react-native-feather/icons/Clock';
import { Trash2 } from 'react-native-feather/icons/Trash2';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { DeletionEffects } from '../../components/profile/DeletionEffects';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Typography } from '../../components/ui/Typography';
import { DELETION_DELAY_DAYS } from '../../config/limits';
import { useAction } from '../../hooks/app/useAction';
import { useAppDispatch } from '../../hooks/app/useStore';
import { useToast } from '../../hooks/app/useToast';
import { useDeletionTime } from '../../hooks/auth/useDeletionTime';
import {
  useGetDeletionStatusQuery,
  useSetDeletionRequestedMutation,
} from '../../store/api/profileApi';
import { meReceived } from '../../store/slices/account';

export function DataDeletionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const deletionTime = useDeletionTime();
  const blockingOrgs = useGetDeletionStatusQuery().currentData?.blockingOrgs ?? [];
  const [setDeletionRequested] = useSetDeletionRequestedMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const change = useAction(async (isRequested: boolean) => {
    setIsConfirming(false);
    dispatch(meReceived(await setDeletionRequested(isRequested).unwrap()));
    showSuccess(isRequested ? 'Deletion requested' : 'Deletion cancelled');
  });

  const footer = deletionTime ? (
    <Button label="Cancel deletion" loading={change.isRunning} onPress={() => change.run(false)} />
  ) : (
    <Button
      label="Request deletion"
      variant="danger"
      icon={Trash2}
      disabled={blockingOrgs.length > 0}
      loading={change.isRunning}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Delete my data" />} footer={footer}>
      <ConnectionNotice message="Requesting or cancelling deletion needs a connection." />
      {blockingOrgs.length > 0 && (
        <Banner
          tone="warning"
          icon={AlertTriangle}
          title={`You are the last admin of ${blockingOrgs.map(org => org.name).join(' and ')}.`}
          message={
            deletionTime
              ? 'Open Manage, then People, and make someone else an admin. If you don’t, your deletion waits up to 13 more days, and then a colleague becomes the admin.'
              : 'Before your data can be deleted, open Manage, then People, and make someone else an admin.'
          }
        />
      )}
      {deletionTime ? (
        <Banner
          tone="danger"
          icon={Clock}
          title={`Your data will be deleted ${deletionTime}.`}
          message="Until then you can work as usual, or cancel."
        />
      ) : (
        <Typography variant="input" color="textMuted">
          Your account is deleted {DELETION_DELAY_DAYS} days after you ask, in every organisation.
          Until then you can work as usual, or cancel. After that it cannot be undone.
        </Typography>
      )}
      <DeletionEffects />
      <ConfirmSheet
        visible={isConfirming}
        title={`Delete your data in ${DELETION_DELAY_DAYS} days?`}
        message="You will then lose your account and your place in every organisation, for good."
        confirmLabel="Delete my data"
        cancelLabel="Keep my data"
        onConfirm={() => change.run(true)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
