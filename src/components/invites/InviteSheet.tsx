import { type ReactElement, useState } from 'react';
import { AlertTriangle } from 'react-native-feather/icons/AlertTriangle';
import { Clock } from 'react-native-feather/icons/Clock';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { Send } from 'react-native-feather/icons/Send';
import { Users } from 'react-native-feather/icons/Users';
import { listTeams } from '../../database/queries/organisation';
import { ROLE_LABELS } from '../../domain/permissions';
import { useAction } from '../../hooks/app/useAction';
import { useLiveQuery } from '../../hooks/app/useLiveQuery';
import { useTimeFormat } from '../../hooks/app/useTimeFormat';
import { useToast } from '../../hooks/app/useToast';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { useResendInviteMutation, useRevokeInviteMutation } from '../../store/api/inviteApi';
import type { Schemas } from '../../types/api';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface InviteSheetProps {
  invite: Schemas['InviteSummary'];
  onClose: () => void;
}

function joinNames(records: { id: string; name: string }[], ids: string[]): string {
  return records
    .filter(({ id }) => ids.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

export function InviteSheet({ invite, onClose }: InviteSheetProps): ReactElement {
  const { org, sites } = useWorkspace();
  const { getName } = useMembers();
  const { formatDayAndTime } = useTimeFormat();
  const { showSuccess } = useToast();
  const teamNames = joinNames(useLiveQuery(listTeams, org.id) ?? [], invite.teamIds);
  const [isRevoking, setIsRevoking] = useState(false);
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const inviteKey = { orgId: org.id, inviteId: invite.id };

  const resendAction = useAction(async () => {
    await resendInvite(inviteKey).unwrap();
    showSuccess(`New code on its way to ${invite.email}`);
    onClose();
  });
  const revokeAction = useAction(async () => {
    await revokeInvite(inviteKey).unwrap();
    showSuccess('Invite revoked');
    onClose();
  });

  return (
    <>
      <Sheet visible={!isRevoking} title={invite.email} onClose={onClose}>
        {invite.status === 'retrying' && (
          <Banner
            tone="warning"
            icon={AlertTriangle}
            message="The mail server has not taken this email. We keep trying until the invite expires."
          />
        )}
        <ListGroup>
          <ListRow
            icon={MapPin}
            title={ROLE_LABELS[invite.role]}
            subtitle={invite.role === 'admin' ? 'Every site' : joinNames(sites, invite.siteIds)}
          />
          {teamNames ? <ListRow icon={Users} title="Teams" subtitle={teamNames} /> : null}
          <ListRow
            icon={Clock}
            title={`${invite.status === 'expired' ? 'Expired' : 'Expires'} ${formatDayAndTime(invite.expiresAt)}`}
            subtitle={`Invited by ${getName(invite.createdBy)}`}
          />
        </ListGroup>
        <Button
          label="Resend with a new code"
          icon={Send}
          loading={resendAction.isRunning}
          onPress={resendAction.run}
        />
        <Button label="Revoke invite" variant="dangerOutline" onPress={() => setIsRevoking(true)} />
      </Sheet>
      <ConfirmSheet
        visible={isRevoking}
        title="Revoke this invite?"
        message={`The code sent to ${invite.email} will stop working. You can invite them again later.`}
        confirmLabel="Revoke"
        cancelLabel="Keep invite"
        loading={revokeAction.isRunning}
        onConfirm={revokeAction.run}
        onClose={onClose}
      />
    </>
  );
}
