import { type ReactElement, useState } from 'react';
import { UserMinus } from 'react-native-feather/icons/UserMinus';
import type { Member } from '../../database/schema/organisation';
import { useAction } from '../../hooks/app/useAction';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface RemoveMemberButtonProps {
  member: Member;
  onRemove: () => Promise<void>;
}

export function RemoveMemberButton({ member, onRemove }: RemoveMemberButtonProps): ReactElement {
  const { org, member: ownMember } = useWorkspace();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAction(() => onRemove().finally(() => setIsConfirming(false)));
  const isSelf = member.userId === ownMember.userId;
  const wording = isSelf
    ? {
        title: `Leave ${org.name}?`,
        message:
          'You lose access at once, and need a new invite to return. Your open tasks and future shifts are unassigned. Your records stay.',
        confirmLabel: 'Leave',
      }
    : {
        title: `Remove ${member.displayName}?`,
        message:
          'They lose access at once, and work on their phone that has not synced cannot be sent. Their open tasks and future shifts are unassigned. Their records stay.',
        confirmLabel: 'Remove',
      };
  return (
    <>
      <Button
        label={isSelf ? 'Leave organisation' : 'Remove from organisation'}
        variant="dangerOutline"
        icon={UserMinus}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...wording}
        visible={isConfirming}
        loading={removal.isRunning}
        onConfirm={removal.run}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
