import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { type ScriptedServer, startScriptedServer } from '../../../../dev/testing/scriptedServer';
import { saveRegion } from '../../../services/regions';
import type { WriteContext } from '../../../services/writeContext';
import { ProfileScreen } from '../ProfileScreen';

let server: ScriptedServer;

beforeEach(async () => {
  server = await startScriptedServer();
});

afterEach(() => server.stop());

async function seedUnsentChanges(context: WriteContext) {
  for (const name of ['North', 'South', 'West']) {
    await saveRegion(context, randomUUID(), name);
  }
}

function renderProfile() {
  return renderScreen(ProfileScreen, {
    role: 'admin',
    serverUrl: server.url,
    seed: seedUnsentChanges,
    routes: ['SitePicker'],
  });
}

it('counts unsent changes before signing out', async () => {
  await renderProfile();

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out with 3 unsent changes?')).toBeOnTheScreen();
});

it('signs out while the server is down', async () => {
  server.respond('/auth/refresh', { status: 503, body: 'Unavailable' });
  const { adapters, store } = await renderProfile();

  await pressButton('Sign out');
  await pressButton('Sign out anyway');

  await waitFor(() =>
    expect(store.getState().account).toMatchObject({ me: null, signOutCause: null }),
  );
  expect(await adapters.tokenStore.load()).toBeNull();
});

it('opens the site picker from an organisation', async () => {
  await renderProfile();

  await pressButton(/^Harbour Foods/);

  expect(await screen.findByText('Route: SitePicker')).toBeOnTheScreen();
});
