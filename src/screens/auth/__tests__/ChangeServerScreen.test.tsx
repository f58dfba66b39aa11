import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { ChangeServerScreen } from '../ChangeServerScreen';

const server = setUpScriptedServer();

async function connectToServer(address: string) {
  const { store } = await renderScreen(ChangeServerScreen, { role: null });
  fillFields({ 'Server address': address });
  await pressButton('Connect');
  return store;
}

it('stores an address at which the API answers', async () => {
  server.respond('/auth/options', { body: { registrationOpen: true } });

  const store = await connectToServer(` ${server.url}/ `);

  await screen.findByText('Route: Tabs');
  expect(store.getState().account.serverUrl).toBe(server.url);
});

it.each([
  ['a web page', '<h1>Welcome</h1>'],
  ['another API', { status: 'ok' }],
])('refuses an address that serves %s', async (_, body) => {
  server.respond('/auth/options', { body });

  const store = await connectToServer(server.url);

  expect(await screen.findByText(/No Shiftproof server answered/)).toBeOnTheScreen();
  expect(store.getState().account.serverUrl).toBe('');
});

it('refuses text that is not an address', async () => {
  await connectToServer('my server');

  expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
});
