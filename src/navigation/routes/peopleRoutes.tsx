import { MemberScreen } from '../../screens/members/MemberScreen';
import { PeopleScreen } from '../../screens/members/PeopleScreen';
import { DataDeletionScreen } from '../../screens/profile/DataDeletionScreen';
import { EditNameScreen } from '../../screens/profile/EditNameScreen';
import { TeamEditorScreen } from '../../screens/teams/TeamEditorScreen';
import { TeamsScreen } from '../../screens/teams/TeamsScreen';
import { Stack } from '../Stack';

export const peopleRoutes = (
  <>
    <Stack.Screen name="People" component={PeopleScreen} />
    <Stack.Screen name="Member" component={MemberScreen} />
    <Stack.Screen name="Teams" component={TeamsScreen} />
    <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
  </>
);

/** These need no active site. */
export const profileRoutes = (
  <>
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </>
);
