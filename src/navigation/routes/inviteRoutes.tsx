import { InvitesScreen } from '../../screens/members/InvitesScreen';
import { NewInviteScreen } from '../../screens/members/NewInviteScreen';
import { Stack } from '../Stack';

export const inviteRoutes = (
  <>
    <Stack.Screen name="Invites" component={InvitesScreen} />
    <Stack.Screen name="NewInvite" component={NewInviteScreen} />
  </>
);
