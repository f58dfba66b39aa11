import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { endedMembershipDismissed } from '../../store/slices/account';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

/** Explains why an organisation has disappeared from the phone. */
export function AccessEndedSheet(): ReactElement | null {
  const dispatch = useAppDispatch();
  const membership = useAppSelector(state => state.account.endedMemberships[0]);
  if (!membership) {
    return null;
  }
  const dismiss = (): void => void dispatch(endedMembershipDismissed(membership.orgId));
  return (
    <Sheet visible title={`You are no longer in ${membership.orgName}`} onClose={dismiss}>
      <Typography variant="input" color="textMuted">
        Its sites, checklists and tasks have been removed from this phone. Any work that had not
        synced is listed in Profile, under Sync queue. If this is a mistake, ask an admin there for
        a new invite.
      </Typography>
      <Button label="OK" onPress={dismiss} />
    </Sheet>
  );
}
