import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { type ScriptedServer, startScriptedServer } from '../../../../dev/testing/scriptedServer';
import { SITE_ID } from '../../../../dev/testing/workspace';
import type { Role } from '../../../types/api';
import { NewInviteScreen } from '../NewInviteScreen';

let server: ScriptedServer;

beforeEach(async () => {
  server = await startScriptedServer();
});

afterEach(() => server.stop());

async function fillInvite(role: Role = 'admin') {
  await renderScreen(NewInviteScreen, { role, serverUrl: server.url });
  fillFields({ Email: ' Jon@Example.com ' });
}

it('invites a worker to the active site by default', async () => {
  server.respond('/invites', { status: 201, body: {} });
  await fillInvite();

  await pressButton('Send invite');

  await screen.findByText('Route: Tabs');
  expect(server.listRequestBodies('/invites')).toMatchObject([
    { email: 'jon@example.com', role: 'worker', siteIds: [SITE_ID] },
  ]);
});

it('offers a supervisor no choice of role', async () => {
  await fillInvite('supervisor');

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('asks for no sites when inviting an admin', async () => {
  await fillInvite();

  fireEvent.press(screen.getByRole('radio', { name: /^Admin/ }));

  expect(screen.queryByRole('button', { name: /^Sites:/ })).toBeNull();
});

it('requires a site for a worker', async () => {
  await fillInvite();
  await pressButton('Sites: Canal Street');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Canal Street' }));
  await pressButton('Done');

  await pressButton('Send invite');

  expect(await screen.findByText('Choose at least one site')).toBeOnTheScreen();
});

it('reports an email that is already a member', async () => {
  server.refuse('/invites', 409, 'already_member');
  await fillInvite();

  await pressButton('Send invite');

  expect(await screen.findByText(/already belongs to a member/)).toBeOnTheScreen();
});
