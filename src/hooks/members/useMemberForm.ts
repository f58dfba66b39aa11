import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type Control, useForm } from 'react-hook-form';
import type { Member } from '../../database/schema/organisation';
import { memberAccessSchema } from '../../domain/memberForms';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/api/memberApi';
import type { Schemas } from '../../types/api';
import { type LeaveGuard, useLeaveGuard } from '../app/useLeaveGuard';
import { type OnlineSubmit, useOnlineSubmit } from '../app/useOnlineSubmit';
import { useToast } from '../app/useToast';
import { useSyncNow } from '../sync/useSyncNow';

interface MemberForm {
  control: Control<Schemas['MemberAccess']>;
  hasChanges: boolean;
  guard: LeaveGuard;
  submission: OnlineSubmit;
  remove: () => Promise<void>;
}

export function useMemberForm({ orgId, userId, displayName, role, siteIds }: Member): MemberForm {
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const { showSuccess } = useToast();
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const form = useForm<Schemas['MemberAccess']>({
    resolver: zodResolver(memberAccessSchema),
    // A colleague's change arrives in the fields that this user has not touched.
    values: { role, siteIds },
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = form.formState.isDirty;
  const guard = useLeaveGuard(hasChanges);

  function finishChange(message: string): void {
    showSuccess(message);
    guard.allowLeave();
    navigation.goBack();
    void syncNow();
  }

  const submission = useOnlineSubmit(form, async access => {
    await updateMember({ orgId, userId, access }).unwrap();
    finishChange('Changes saved');
  });

  async function remove(): Promise<void> {
    await removeMember({ orgId, userId }).unwrap();
    finishChange(`${displayName} was removed`);
  }

  return { control: form.control, hasChanges, guard, submission, remove };
}
