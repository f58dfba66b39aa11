import { MemberScreen } from '../../screens/members/MemberScreen';
import { PeopleScreen } from '../../screens/members/PeopleScreen';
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
