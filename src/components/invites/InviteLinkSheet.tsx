import type { ReactElement } from 'react';
import type { InviteLink } from '../../domain/inviteLink';
import { formatServerUrl } from '../../domain/serverUrl';
import { useAction } from '../../hooks/app/useAction';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useAppDispatch, useAppSelector } from '../../hooks/app/useStore';
import { useAuthSession } from '../../hooks/auth/useAuthSession';
import { checkServer } from '../../services/authSessions';
import { type AccountState, serverChanged } from '../../store/slices/account';
import { inviteLinkHandled } from '../../store/slices/inviteLink';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface InviteLinkSheetProps {
  link: InviteLink;
}

interface Wording {
  title: string;
  message: string;
  confirmLabel: string;
}

const UNSENT_WORK_NOTE = 'Any unsent work stays on this phone, and syncs when you sign in again.';

function getWording(link: InviteLink, { serverUrl, me }: AccountState): Wording {
  if (link.serverUrl === serverUrl) {
    return {
      title: 'This invite is for someone else',
      message: `It was sent to ${link.email}, and you are signed in as ${me?.email}. ${UNSENT_WORK_NOTE}`,
      confirmLabel: 'Sign out and continue',
    };
  }
  const warning = `This invite is from ${formatServerUrl(link.serverUrl)}. Continue only if you know this address, because you will sign in there.`;
  const currentServer = formatServerUrl(serverUrl);
  if (me) {
    return {
      title: 'Switch to another server?',
      message: `${warning}\n\nYou will be signed out of ${currentServer}. ${UNSENT_WORK_NOTE}`,
      confirmLabel: 'Sign out and switch',
    };
  }
  return {
    title: 'Connect to this server?',
    message: serverUrl ? `${warning}\n\nThis phone now uses ${currentServer}.` : warning,
    confirmLabel: 'Use this server',
  };
}

/** Asks before a link signs the user out or changes the server. Nothing is sent there until then. */
export function InviteLinkSheet({ link }: InviteLinkSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const account = useAppSelector(state => state.account);
  const { store } = useRuntime();
  const { signOut } = useAuthSession();
  const switchAction = useAction(async () => {
    await checkServer(link.serverUrl);
    // The user may have closed the sheet, or opened another link, while the server was checked.
    if (store.getState().inviteLink.link !== link) {
      return;
    }
    if (account.me) {
      await signOut();
    }
    dispatch(serverChanged(link.serverUrl));
  });

  return (
    <ConfirmSheet
      {...getWording(link, account)}
      visible
      destructive={account.me !== null}
      cancelLabel="Not now"
      loading={switchAction.isRunning}
      onConfirm={switchAction.run}
      onClose={() => dispatch(inviteLinkHandled())}
    />
  );
}
