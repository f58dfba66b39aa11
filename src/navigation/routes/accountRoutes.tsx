import { ChangeServerScreen } from '../../screens/auth/ChangeServerScreen';
import { ConnectServerScreen } from '../../screens/auth/ConnectServerScreen';
import { CreateOrganisationScreen } from '../../screens/auth/CreateOrganisationScreen';
import { EditPasswordScreen } from '../../screens/auth/EditPasswordScreen';
import { EnterResetCodeScreen } from '../../screens/auth/EnterResetCodeScreen';
import { FindInviteScreen } from '../../screens/auth/FindInviteScreen';
import { InviteAccountScreen } from '../../screens/auth/InviteAccountScreen';
import { JoinOrganisationScreen } from '../../screens/auth/JoinOrganisationScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { RequestResetCodeScreen } from '../../screens/auth/RequestResetCodeScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SitePickerScreen } from '../../screens/sites/SitePickerScreen';
import type { AppParamList } from '../../types/navigation';
import { Stack } from '../Stack';

/** A link to another invite opens a new form, even while one is showing. */
function getInviteId({ params }: { params: AppParamList['AcceptInvite'] }): string | undefined {
  return params?.code;
}

export const serverSetupRoutes = (
  <Stack.Screen name="ConnectServer" component={ConnectServerScreen} />
);

export const signedOutRoutes = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="RequestResetCode" component={RequestResetCodeScreen} />
    <Stack.Screen name="EnterResetCode" component={EnterResetCodeScreen} />
    <Stack.Screen name="ChangeServer" component={ChangeServerScreen} />
    <Stack.Screen name="AcceptInvite" component={FindInviteScreen} getId={getInviteId} />
    <Stack.Screen name="InviteAccount" component={InviteAccountScreen} />
  </>
);

/** These need no active site. The first is the initial screen while there is none. */
export const accountRoutes = (
  <>
    <Stack.Screen name="SitePicker" component={SitePickerScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="CreateOrganisation" component={CreateOrganisationScreen} />
    <Stack.Screen name="AcceptInvite" component={JoinOrganisationScreen} getId={getInviteId} />
    <Stack.Screen name="EditPassword" component={EditPasswordScreen} />
  </>
);
