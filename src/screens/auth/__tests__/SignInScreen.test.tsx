import { act, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { type ScriptedServer, startScriptedServer } from '../../../../dev/testing/scriptedServer';
import { USER_ID } from '../../../../dev/testing/workspace';
import { signedOut } from '../../../store/slices/account';
import { SignInScreen } from '../SignInScreen';

let server: ScriptedServer;

beforeEach(async () => {
  server = await startScriptedServer();
});

afterEach(() => server.stop());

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

it('keeps the input after a wrong password', async () => {
  server.refuse('/auth/login', 401, 'invalid_credentials');
  await renderSignIn();

  await submitLogin();

  expect(await screen.findByText(/do not match/)).toBeOnTheScreen();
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
