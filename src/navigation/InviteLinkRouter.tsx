import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { InviteLinkSheet } from '../components/invites/InviteLinkSheet';
import { isInviteUrl, parseInviteLink } from '../domain/inviteLink';
import { useAdapters } from '../hooks/app/useAdapters';
import { useAppDispatch, useAppSelector } from '../hooks/app/useStore';
import { useToast } from '../hooks/app/useToast';
import { inviteLinkHandled, inviteLinkOpened } from '../store/slices/inviteLink';

/** Opens the invite of a tapped link. One for another server or account waits for the user's consent. */
export function InviteLinkRouter(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { links } = useAdapters();
  const { showError } = useToast();
  const { serverUrl, me } = useAppSelector(state => state.account);
  const link = useAppSelector(state => state.inviteLink.link);
  const canOpen = link?.serverUrl === serverUrl && (me === null || me.email === link.email);

  useEffect(
    () =>
      links.onOpen(url => {
        if (!isInviteUrl(url)) {
          return;
        }
        const openedLink = parseInviteLink(url);
        if (openedLink) {
          dispatch(inviteLinkOpened(openedLink));
        } else {
          showError('This invite link does not work. Use the code in the email instead.');
        }
      }),
    [links, dispatch, showError],
  );

  useEffect(() => {
    if (link && canOpen) {
      dispatch(inviteLinkHandled());
      navigation.navigate('AcceptInvite', { email: link.email, code: link.code });
    }
  }, [link, canOpen, navigation, dispatch]);

  return link && !canOpen ? <InviteLinkSheet link={link} /> : null;
}
