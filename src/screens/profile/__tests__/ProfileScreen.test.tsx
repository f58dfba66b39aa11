import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { ORG_ID, USER_ID } from '../../../../dev/testing/workspace';
import { members } from '../../../database/schema/organisation';
import { outbox } from '../../../database/schema/sync';
import { getMediaPath } from '../../../services/media/paths';
import { saveRegion } from '../../../services/regions';
import { getStorageName } from '../../../services/userServices';
import type { WriteContext } from '../../../services/writeContext';
import { profileApi } from '../../../store/api/profileApi';
import { meReceived } from '../../../store/slices/account';
import { DataDeletionScreen } from '../DataDeletionScreen';
import { ProfileScreen } from '../ProfileScreen';

const server = setUpScriptedServer();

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
    routes: ['SitePicker', 'SyncQueue'],
  });
}

it('counts unsent changes before signing out', async () => {
  await renderProfile();

  await pressButton('Sign out');

  expect(await screen.findByText('Sign out with 3 unsent changes?')).toBeOnTheScreen();
});

describe('signing out while the server is down', () => {
  async function signOut() {
    server.respond('/auth/refresh', { status: 503, body: 'Unavailable' });
    const rendered = await renderProfile();
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await waitFor(() => expect(rendered.store.getState().account.me).toBeNull());
    return rendered;
  }

  it('records no cause for the sign-in screen to show', async () => {
    const { store } = await signOut();

    expect(store.getState().account.signOutCause).toBeNull();
  });

  it('clears the tokens', async () => {
    const { adapters } = await signOut();

    expect(await adapters.tokenStore.load()).toBeNull();
  });
});

it('opens the site picker from an organisation', async () => {
  await renderProfile();

  await pressButton(/^Harbour Foods/);

  expect(await screen.findByText('Route: SitePicker')).toBeOnTheScreen();
});

it('opens the Sync queue', async () => {
  await renderProfile();

  await pressButton(/^Sync queue/);

  expect(await screen.findByText('Route: SyncQueue')).toBeOnTheScreen();
});

it('offers to set a password to a user who has none', async () => {
  const { store } = await renderProfile();

  await act(async () => {
    store.dispatch(meReceived({ ...store.getState().account.me!, hasPassword: false }));
  });

  expect(await screen.findByRole('button', { name: 'Set a password' })).toBeOnTheScreen();
});

it("applies the chosen appearance to the system's views", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderProfile();

  fireEvent.press(await screen.findByText('Dark'));

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('names the organisation that needs another admin before deletion', async () => {
  const blockingOrgs = [{ id: ORG_ID, name: 'Harbour Foods' }];
  server.respond('/me/deletion', { body: { dueAt: null, blockingOrgs } });

  await renderScreen(DataDeletionScreen, { role: 'admin', serverUrl: server.url });

  expect(await screen.findByText(/last admin of Harbour Foods/)).toBeOnTheScreen();
});

it('disables Request deletion for a last admin', async () => {
  const blockingOrgs = [{ id: ORG_ID, name: 'Harbour Foods' }];
  server.respond('/me/deletion', { body: { dueAt: null, blockingOrgs } });

  await renderScreen(DataDeletionScreen, { role: 'admin', serverUrl: server.url });

  await screen.findByText(/last admin of Harbour Foods/);
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeDisabled();
});

describe('a deleted account', () => {
  async function deleteAccount() {
    server.respond('/me/deletion', { body: { dueAt: null, blockingOrgs: [] } });
    const { adapters, database, store } = await renderScreen(DataDeletionScreen, {
      serverUrl: server.url,
      seed: seedUnsentChanges,
    });
    const path = getMediaPath(getStorageName(server.url, USER_ID), { id: 'a', kind: 'signature' });
    await adapters.files.writeBase64(path, 'AAAA');
    server.refuse('/me/deletion', 401, 'account_deleted');
    server.refuse('/auth/refresh', 401, 'account_deleted');

    await store.dispatch(profileApi.endpoints.setDeletionRequested.initiate(false));

    await waitFor(() => expect(store.getState().account.signOutCause).toBe('account_deleted'));
    return { adapters, database, path };
  }

  it('has its database erased', async () => {
    const { database } = await deleteAccount();

    expect(await database.read(connection => connection.$count(members))).toBe(0);
    expect(await database.read(connection => connection.$count(outbox))).toBe(0);
  });

  it('has its files erased', async () => {
    const { adapters, path } = await deleteAccount();

    expect(await adapters.files.getUri(path)).toBeNull();
  });

  it('has its tokens erased', async () => {
    const { adapters } = await deleteAccount();

    expect(await adapters.tokenStore.load()).toBeNull();
  });
});
