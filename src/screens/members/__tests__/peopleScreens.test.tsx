import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { COLLEAGUE_ID, SITE_ID, SUPERVISOR_ID, USER_ID } from '../../../../dev/testing/workspace';
import { SetupGuide } from '../../../components/manage/SetupGuide';
import { members } from '../../../database/schema/organisation';
import { createTeam } from '../../../services/teams';
import type { Role } from '../../../types/api';
import { TeamEditorScreen } from '../../teams/TeamEditorScreen';
import { MemberScreen } from '../MemberScreen';
import { PeopleScreen } from '../PeopleScreen';

const server = setUpScriptedServer();

function renderMember(role: Role, userId: string) {
  return renderScreen(MemberScreen, { role, serverUrl: server.url, params: { userId } });
}

it('finds people by role', async () => {
  await renderScreen(PeopleScreen, { role: 'admin' });
  await screen.findByText('Jon Park');

  fillFields({ 'Search people': 'supervisor' });

  expect(screen.getByText('Dana Lee')).toBeOnTheScreen();
  expect(screen.queryByText('Jon Park')).toBeNull();
});

it('sends a new role', async () => {
  server.respond(`/members/${COLLEAGUE_ID}`, { body: {} });
  await renderMember('admin', COLLEAGUE_ID);

  await pressControl('radio', /^Supervisor/);
  await pressButton('Save changes');

  await screen.findByText('Changes saved');
  expect(server.listRequestBodies(`/members/${COLLEAGUE_ID}`)).toEqual([
    { role: 'supervisor', siteIds: [SITE_ID] },
  ]);
});

it('adds a person to a second team while the first is saving', async () => {
  await renderScreen(MemberScreen, {
    role: 'admin',
    params: { userId: COLLEAGUE_ID },
    seed: async context => {
      await createTeam(context, 'bakery', { name: 'Bakery', memberIds: [] });
      await createTeam(context, 'tills', { name: 'Tills', memberIds: [] });
    },
  });
  const teamSwitches = await screen.findAllByRole('switch');

  teamSwitches.forEach(teamSwitch => fireEvent.press(teamSwitch));

  await waitFor(() => expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2));
});

it('tells the only admin what to do first, instead of offering to leave', async () => {
  await renderMember('admin', USER_ID);

  expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leave organisation' })).toBeNull();
});

it('says why leaving was refused when the other admin no longer counts', async () => {
  server.refuse(`/members/${USER_ID}`, 409, 'last_admin');
  await renderScreen(MemberScreen, {
    role: 'admin',
    serverUrl: server.url,
    params: { userId: USER_ID },
    seed: ({ database }) =>
      database.write(transaction => transaction.update(members).set({ role: 'admin' })),
  });

  await pressButton('Leave organisation');
  await pressButton('Leave');

  expect(await screen.findByText(/An organisation needs an admin/)).toBeOnTheScreen();
});

it('does not offer a supervisor the removal of another supervisor', async () => {
  await renderMember('supervisor', SUPERVISOR_ID);

  await screen.findByText(/^Only an admin can change/);

  expect(screen.queryByRole('button', { name: 'Remove from organisation' })).toBeNull();
});

it('asks for a team name', async () => {
  await renderScreen(TeamEditorScreen, { role: 'admin', params: {} });

  await pressButton('Save team');

  expect(await screen.findByText('Enter a name for the team')).toBeOnTheScreen();
});

it('offers only the set-up steps that remain', async () => {
  await renderScreen(SetupGuide, { role: 'admin' });

  await screen.findByRole('button', { name: /^Create a checklist/ });

  expect(screen.queryByRole('button', { name: /^Invite people/ })).toBeNull();
});
