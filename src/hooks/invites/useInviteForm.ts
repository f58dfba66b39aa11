import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v5 as uuidV5 } from 'uuid';
import {
  describeSkippedEmails,
  type InviteFormOutput,
  type InviteFormValues,
  newInviteSchema,
} from '../../domain/inviteForm';
import { useCreateInvitesMutation } from '../../store/api/inviteApi';
import { useDraftGuard } from '../app/useDraftGuard';
import { useFormChanges } from '../app/useFormChanges';
import type { LeaveGuard } from '../app/useLeaveGuard';
import { useNewId } from '../app/useNewId';
import { type OnlineSubmit, useOnlineSubmit } from '../app/useOnlineSubmit';
import { useToast } from '../app/useToast';
import { useWorkspace } from '../sites/useWorkspace';

interface InviteForm {
  form: UseFormReturn<InviteFormValues, unknown, InviteFormOutput>;
  submission: OnlineSubmit;
  guard: LeaveGuard;
}

function describeInvited(emails: string[]): string {
  return emails.length === 1
    ? `Invite on its way to ${emails[0]}`
    : `${emails.length} invites on their way`;
}

/** Addresses that the server did not invite stay in the field, with the reason. */
export function useInviteForm(): InviteForm {
  const navigation = useNavigation();
  const { org, site } = useWorkspace();
  const { showSuccess } = useToast();
  const [createInvites] = useCreateInvitesMutation();
  const formId = useNewId();
  const form = useForm<InviteFormValues, unknown, InviteFormOutput>({
    resolver: zodResolver(newInviteSchema),
    defaultValues: { emails: '', role: 'worker', siteIds: [site.id], teamIds: [] },
  });
  const guard = useDraftGuard('invite', site.id, useFormChanges(form));

  const submission = useOnlineSubmit(form, async ({ emails, ...access }) => {
    // A retry repeats the id and sends no second mail. Other access makes another invite.
    const id = uuidV5(JSON.stringify(access), formId);
    const data = { id, emails, ...access };
    const response = await createInvites({ orgId: org.id, data }).unwrap();
    if (response.invitedEmails.length > 0) {
      showSuccess(describeInvited(response.invitedEmails));
    }
    const message = describeSkippedEmails(response);
    if (message) {
      form.setValue('emails', [...response.memberEmails, ...response.invalidEmails].join('\n'));
      form.setError('emails', { message }, { shouldFocus: true });
    } else {
      guard.allowLeave();
      navigation.goBack();
    }
  });

  return { form, submission, guard };
}
