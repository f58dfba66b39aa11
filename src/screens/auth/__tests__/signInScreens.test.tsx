import { act, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { USER_ID } from '../../../../dev/testing/workspace';
import { meReceived, signedOut } from '../../../store/slices/account';
import { EditPasswordScreen } from '../EditPasswordScreen';
import { EnterResetCodeScreen } from '../EnterResetCodeScreen';
import { SignInScreen } from '../SignInScreen';

const server = setUpScriptedServer();

function renderSignIn() {
  return renderScreen(SignInScreen, { role: null, serverUrl: server.url });
}

async function submitLogin(email = 'maya@example.com') {
  fillFields({ Email: email, Password: 'correct horse' });
  await pressButton('Sign in');
}

it('stores the tokens with their server and user', async () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };
  server.respond('/auth/login', { body: { ...tokens, me: { id: USER_ID, memberships: [] } } });
  const { adapters, store } = await renderSignIn();

  await submitLogin();

  await waitFor(() => expect(store.getState().account.me?.id).toBe(USER_ID));
  expect(await adapters.tokenStore.load()).toEqual({
    ...tokens,
    serverUrl: server.url,
    userId: USER_ID,
  });
});

it('refuses a malformed email without a request', async () => {
  await renderSignIn();

  await submitLogin('maya');

  expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  expect(server.listRequestBodies('/auth/login')).toEqual([]);
});

it('reports a wrong password', async () => {
  server.refuse('/auth/login', 401, 'invalid_credentials');
  await renderSignIn();

  await submitLogin();

  expect(await screen.findByText(/do not match/)).toBeOnTheScreen();
});

it('keeps the input after a wrong password', async () => {
  server.refuse('/auth/login', 401, 'invalid_credentials');
  await renderSignIn();

  await submitLogin();

  await screen.findByText(/do not match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

it('reports a captive portal', async () => {
  server.respond('/auth/login', { body: '<h1>Guest Wi-Fi</h1>' });
  await renderSignIn();

  await submitLogin();

  expect(await screen.findByText(/This network may need you to sign in/)).toBeOnTheScreen();
});

it('says why the last auth session ended', async () => {
  const { store } = await renderSignIn();

  act(() => void store.dispatch(signedOut({ cause: 'invalid_token' })));

  expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
});

it('offers no registration when the server has closed it', async () => {
  server.respond('/auth/options', { body: { registrationOpen: false } });

  await renderSignIn();

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Create an account' })).not.toBeOnTheScreen(),
  );
});

it('says how long to wait after too many attempts', async () => {
  server.refuse('/auth/login', 429, 'rate_limited');
  await renderSignIn();

  await submitLogin();

  expect(await screen.findByText(/Wait 5 minutes/)).toBeOnTheScreen();
});

it('offers single sign-on under the name of the provider', async () => {
  server.respond('/auth/options', { body: { registrationOpen: true, ssoProviderName: 'Okta' } });

  await renderSignIn();

  expect(await screen.findByRole('button', { name: 'Use Okta' })).toBeOnTheScreen();
});

it('offers no single sign-on when the server has no provider', async () => {
  server.respond('/auth/options', { body: { registrationOpen: false, ssoProviderName: null } });

  await renderSignIn();
  await waitFor(() => expect(screen.queryByText('create an account')).toBeNull());

  expect(screen.queryByRole('button', { name: /^Use (?!an invite)/ })).toBeNull();
});

it.each([
  ['reset_code_invalid', 404, /does not match/],
  ['reset_code_expired', 410, /has expired/],
  ['reset_code_used', 410, /already been used/],
] as const)('explains %s', async (errorCode, status, expectedMessage) => {
  server.refuse('/auth/password/reset', status, errorCode);
  const params = { email: 'maya@example.com' };
  await renderScreen(EnterResetCodeScreen, { role: null, serverUrl: server.url, params });

  fillFields({ 'Reset code': 'ABCDE-23456', 'New password': 'correct horse' });
  await pressButton('Save and sign in');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('reports a wrong current password', async () => {
  server.refuse('/auth/password/change', 403, 'wrong_password');
  await renderScreen(EditPasswordScreen, { serverUrl: server.url });

  fillFields({ 'Current password': 'wrong horse', 'New password': 'correct horse' });
  await pressButton('Save password');

  expect(await screen.findByText(/not your current password/)).toBeOnTheScreen();
});

it('refuses an overlong new password', async () => {
  await renderScreen(EditPasswordScreen, { serverUrl: server.url });

  fillFields({ 'Current password': 'correct horse', 'New password': 'é'.repeat(37) });
  await pressButton('Save password');

  expect(await screen.findByText(/too long/)).toBeOnTheScreen();
});

it('lets a user with no password set one', async () => {
  const { store } = await renderScreen(EditPasswordScreen, { serverUrl: server.url });
  const me = store.getState().account.me!;
  server.respond('/auth/password/change', { body: me });
  act(() => void store.dispatch(meReceived({ ...me, hasPassword: false })));

  fillFields({ 'New password': 'correct horse' });
  await pressButton('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});
