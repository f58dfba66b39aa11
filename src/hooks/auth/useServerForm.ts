import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { serverAddressSchema } from '../../domain/accountForms';
import { formatServerUrl } from '../../domain/serverUrl';
import { checkServer } from '../../services/authSessions';
import { serverChanged } from '../../store/slices/account';
import { type OnlineSubmit, useOnlineSubmit } from '../app/useOnlineSubmit';
import { useAppDispatch, useAppSelector } from '../app/useStore';

export interface ServerForm {
  form: UseFormReturn<{ address: string }>;
  submission: OnlineSubmit;
}

/** Stores the typed address once a Shiftproof server has answered at it. */
export function useServerForm(onConnected?: () => void): ServerForm {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(state => state.account.serverUrl);
  const form = useForm({
    resolver: zodResolver(serverAddressSchema),
    defaultValues: { address: formatServerUrl(serverUrl) },
  });
  const submission = useOnlineSubmit(
    form,
    async ({ address }) => {
      await checkServer(address);
      dispatch(serverChanged(address));
      onConnected?.();
    },
    { server_not_found: 'address', server_failure: 'address' },
  );
  return { form, submission };
}
