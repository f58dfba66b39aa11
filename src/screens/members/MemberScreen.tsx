import type { ReactElement } from 'react';
import { Lock } from 'react-native-feather/icons/Lock';
import { UnavailableScreen } from '../../components/manage/UnavailableScreen';
import { ConnectionNotice } from '../../components/members/ConnectionNotice';
import { MemberAccessFields } from '../../components/members/MemberAccessFields';
import { MemberTeams } from '../../components/members/MemberTeams';
import { PersonCard } from '../../components/members/PersonCard';
import { RemoveMemberButton } from '../../components/members/RemoveMemberButton';
import { describeMember } from '../../components/members/memberText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { Member } from '../../database/schema/organisation';
import { canEditMember, canRemoveMember, isAdmin, isManager } from '../../domain/permissions';
import { useMemberForm } from '../../hooks/members/useMemberForm';
import { useMembers } from '../../hooks/sites/useMembers';
import { useWorkspace } from '../../hooks/sites/useWorkspace';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'Person';

function MemberForm({ member }: { member: Member }): ReactElement {
  const { member: ownMember, sites } = useWorkspace();
  const { control, hasChanges, guard, submission, remove } = useMemberForm(member);
  const { submit, isSubmitting, errorMessage } = submission;
  const adminCount = useMembers().members.filter(other => other.active && isAdmin(other)).length;
  const isOnlyAdmin = isAdmin(member) && adminCount === 1;
  const footer = hasChanges && (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label="Save changes" loading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={TITLE} />} footer={footer}>
      <PersonCard name={member.displayName} detail={describeMember(member, sites)} />
      {canEditMember(ownMember, member) && !isOnlyAdmin ? (
        <>
          <ConnectionNotice message="Changing a role or sites, or removing someone, needs a connection." />
          <MemberAccessFields control={control} />
        </>
      ) : (
        <Banner
          icon={Lock}
          message={
            isAdmin(ownMember)
              ? 'You are the only admin. Make someone else an admin first, to change your role or leave.'
              : 'Only an admin can change a supervisor or another admin.'
          }
        />
      )}
      <MemberTeams member={member} />
      {canRemoveMember(ownMember, member) && !isOnlyAdmin && (
        <RemoveMemberButton member={member} onRemove={remove} />
      )}
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { member: ownMember } = useWorkspace();
  const member = useMembers().members.find(({ userId }) => userId === route.params.userId);
  return member?.active && isManager(ownMember) ? (
    <MemberForm member={member} />
  ) : (
    <UnavailableScreen title={TITLE} />
  );
}
