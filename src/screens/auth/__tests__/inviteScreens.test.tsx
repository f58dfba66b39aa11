import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { ORG_ID } from '../../../../dev/testing/workspace';
import { InviteLinkRouter } from '../../../navigation/InviteLinkRouter';
import { FindInviteScreen } from '../FindInviteScreen';
import { InviteAccountScreen } from '../InviteAccountScreen';
import { JoinOrganisationScreen } from '../JoinOrganisationScreen';

const EMAIL = 'maya@example.com';
const CODE = 'ABCDE-23456';

const server = setUpScriptedServer();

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

function renderLink(linkServerUrl: string, email = EMAIL) {
  const query = new URLSearchParams({ server: linkServerUrl, email, code: CODE });
  return renderScreen(InviteLinkRouter, {
    serverUrl: 'https://shifts.example.com',
    routes: ['AcceptInvite'],
    device: { openedLink: `shiftproof://invite?${query}` },
  });
}

it.each([
  ['invite_invalid', 404, /That code does not match/],
  ['invite_expired', 410, /This invite has expired/],
  ['invite_used', 410, /already been used/],
  ['invite_revoked', 410, /withdrawn or replaced/],
] as const)('explains %s', async (errorCode, status, expectedMessage) => {
  server.refuse('/invites/lookup', status, errorCode);
  await renderScreen(FindInviteScreen, { role: null, serverUrl: server.url });

  fillFields({ Email: EMAIL, 'Invite code': CODE });
  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('looks up the invite of a link without a tap', async () => {
  server.respond('/invites/lookup', {
    body: { orgId: ORG_ID, orgName: 'Harbour Foods', role: 'worker', hasAccount: false },
  });

  await renderScreen(FindInviteScreen, {
    role: null,
    serverUrl: server.url,
    params: { email: EMAIL, code: CODE },
    routes: ['InviteAccount'],
  });

  expect(await screen.findByText('Route: InviteAccount')).toBeOnTheScreen();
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

it('opens a link for this server and account without asking', async () => {
  await renderLink('https://shifts.example.com');

  expect(await screen.findByText('Route: AcceptInvite')).toBeOnTheScreen();
});

it('asks before using a link for another account', async () => {
  await renderLink('https://shifts.example.com', 'jon@example.com');

  expect(await screen.findByText('This invite is for someone else')).toBeOnTheScreen();
});

it('keeps the server when the switch is declined', async () => {
  const { store } = await renderLink(server.url);

  await pressButton('Not now');

  expect(store.getState().account.serverUrl).toBe('https://shifts.example.com');
});

it('says when no server answers at the address of the link', async () => {
  server.respond('/auth/options', { body: '<h1>Not found</h1>' });
  await renderLink(server.url);

  await pressButton('Sign out and switch');

  expect(await screen.findByText(/No Shiftproof server answered/)).toBeOnTheScreen();
});

it('stays signed in when no server answers at the address of the link', async () => {
  server.respond('/auth/options', { body: '<h1>Not found</h1>' });
  const { store } = await renderLink(server.url);

  await pressButton('Sign out and switch');

  await screen.findByText(/No Shiftproof server answered/);
  expect(store.getState().account.me).not.toBeNull();
});

it('explains a link that cannot be read', async () => {
  await renderLink('');

  expect(await screen.findByText(/This invite link does not work/)).toBeOnTheScreen();
});
