import { ChangeServerScreen } from '../../screens/auth/ChangeServerScreen';
import { ConnectServerScreen } from '../../screens/auth/ConnectServerScreen';
import { CreateOrganisationScreen } from '../../screens/auth/CreateOrganisationScreen';
import { FindInviteScreen } from '../../screens/auth/FindInviteScreen';
import { InviteAccountScreen } from '../../screens/auth/InviteAccountScreen';
import { JoinOrganisationScreen } from '../../screens/auth/JoinOrganisationScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { NewInviteScreen } from '../../screens/members/NewInviteScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SitePickerScreen } from '../../screens/sites/SitePickerScreen';
import { Stack } from '../Stack';

export const serverSetupRoutes = (
  <Stack.Screen name="ConnectServer" component={ConnectServerScreen} />
);

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="ChangeServer" component={ChangeServerScreen} />
    <Stack.Screen name="AcceptInvite" component={FindInviteScreen} />
    <Stack.Screen name="InviteAccount" component={InviteAccountScreen} />
  </>
);

/** These need no active site. The first is the initial screen while there is none. */
export const accountRoutes = (
  <>
    <Stack.Screen name="SitePicker" component={SitePickerScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
    <Stack.Screen name="AcceptInvite" component={JoinOrganisationScreen} />
  </>
);

export const memberRoutes = <Stack.Screen name="NewInvite" component={NewInviteScreen} />;
