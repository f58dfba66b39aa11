import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { type ScriptedServer, startScriptedServer } from '../../../../dev/testing/scriptedServer';
import { ORG_ID } from '../../../../dev/testing/workspace';
import { FindInviteScreen } from '../FindInviteScreen';
import { InviteAccountScreen } from '../InviteAccountScreen';
import { JoinOrganisationScreen } from '../JoinOrganisationScreen';

const EMAIL = 'maya@example.com';
const CODE = 'ABCDE-23456';

let server: ScriptedServer;

beforeEach(async () => {
  server = await startScriptedServer();
});

afterEach(() => server.stop());

function renderInviteAccount(hasAccount: boolean) {
  const params = {
    email: EMAIL,
    code: CODE,
    orgId: ORG_ID,
    orgName: 'Harbour Foods',
    role: 'worker',
    hasAccount,
  };
  return renderScreen(InviteAccountScreen, { role: null, serverUrl: server.url, params });
}

it.each([
  ['invite_invalid', 404, /That code does not match/],
  ['invite_expired', 410, /This invite has expired/],
  ['invite_used', 410, /already been used/],
] as const)('explains %s', async (errorCode, status, expectedMessage) => {
  server.refuse('/invites/lookup', status, errorCode);
  await renderScreen(FindInviteScreen, { role: null, serverUrl: server.url });

  fillFields({ Email: EMAIL, 'Invite code': CODE });
  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('registers a new user with the code', async () => {
  await renderInviteAccount(false);

  fillFields({ 'Your name': 'Maya Osei', Password: 'correct horse' });
  await pressButton('Join');

  await waitFor(() =>
    expect(server.listRequestBodies('/auth/register')).toEqual([
      { displayName: 'Maya Osei', email: EMAIL, password: 'correct horse', inviteCode: CODE },
    ]),
  );
});

it('signs an existing user in with the code', async () => {
  await renderInviteAccount(true);

  fillFields({ Password: 'correct horse' });
  await pressButton('Join');

  await waitFor(() =>
    expect(server.listRequestBodies('/auth/login')).toEqual([
      { email: EMAIL, password: 'correct horse', inviteCode: CODE },
    ]),
  );
});

it('tells a signed-in user which email the code must be for', async () => {
  await renderScreen(JoinOrganisationScreen, { serverUrl: server.url });

  expect(screen.getByText(/sent to maya@example.com/)).toBeOnTheScreen();
});
