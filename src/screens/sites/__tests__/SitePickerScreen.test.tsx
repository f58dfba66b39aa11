import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ORG_ID, TEST_SITE } from '../../../../dev/testing/workspace';
import { members, regions, type Site, sites } from '../../../database/schema/organisation';
import { streamCursors } from '../../../database/schema/sync';
import type { WriteContext } from '../../../services/writeContext';
import { meReceived } from '../../../store/slices/account';
import type { Role } from '../../../types/api';
import { SitePickerScreen } from '../SitePickerScreen';

const REGION = { id: randomUUID(), orgId: ORG_ID, name: 'North', updatedAt: TEST_SITE.updatedAt };

function renderWithSites(role: Role, extraSites: Partial<Site>[]) {
  const rows = extraSites.map(site => ({ ...TEST_SITE, id: randomUUID(), ...site }));
  const seed = ({ database }: WriteContext) =>
    database.write(async transaction => {
      await transaction.insert(regions).values(REGION);
      await transaction.insert(sites).values(rows);
    });
  return renderScreen(SitePickerScreen, { role, seed });
}

function seedFirstPull({ database }: WriteContext) {
  return database.write(transaction => transaction.delete(streamCursors));
}

it('groups sites by region', async () => {
  await renderWithSites('admin', [{ name: 'Mill Road', regionId: REGION.id }]);

  const labels = await screen.findAllByText(/^(North|Mill Road|Other sites|Canal Street)$/);

  expect(labels.map(label => label.props.children)).toEqual([
    'North',
    'Mill Road',
    'Other sites',
    'Canal Street',
  ]);
});

it.each([
  ['an archived site', 'admin', true],
  ['a site that is not the worker’s', 'worker', false],
] as const)('hides %s', async (_, role, archived) => {
  await renderWithSites(role, [{ name: 'Mill Road', archived }]);

  await screen.findByText('Canal Street');

  expect(screen.queryByText('Mill Road')).toBeNull();
});

it('activates the chosen site', async () => {
  const id = randomUUID();
  const { store } = await renderWithSites('admin', [{ id, name: 'Mill Road' }]);

  await pressButton('Mill Road');

  expect(store.getState().workspace.siteId).toBe(id);
});

it('searches a long list', async () => {
  await renderWithSites(
    'admin',
    Array.from({ length: 9 }, (_, index) => ({ name: `Store ${index}` })),
  );
  await screen.findByText('Canal Street');

  fillFields({ 'Search sites': 'store 7' });

  expect(await screen.findByRole('button', { name: 'Store 7' })).toBeOnTheScreen();
  expect(screen.queryByText('Canal Street')).toBeNull();
});

it('enters the only site without asking', async () => {
  const id = randomUUID();
  const seed = ({ database }: WriteContext) =>
    database.write(transaction => transaction.update(sites).set({ id }));

  const { store } = await renderScreen(SitePickerScreen, { role: 'admin', seed });

  await waitFor(() => expect(store.getState().workspace.siteId).toBe(id));
});

it('returns when the active site is chosen', async () => {
  await renderScreen(SitePickerScreen);

  await pressButton(/^Canal Street/);

  expect(await screen.findByText('Route: Tabs')).toBeOnTheScreen();
});

it('shows a skeleton during the first pull', async () => {
  await renderScreen(SitePickerScreen, { seed: seedFirstPull });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('offers Retry when the first pull has no connection', async () => {
  await renderScreen(SitePickerScreen, { seed: seedFirstPull, device: { isOnline: false } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('leads an admin with no site to the site editor', async () => {
  const seed = ({ database }: WriteContext) =>
    database.write(transaction => transaction.delete(sites));
  await renderScreen(SitePickerScreen, { role: 'admin', seed, routes: ['SiteEditor'] });

  await pressButton('Add a site');

  expect(await screen.findByText('Route: SiteEditor')).toBeOnTheScreen();
});

it('tells a worker that they have no site', async () => {
  const seed = ({ database }: WriteContext) =>
    database.write(transaction => transaction.update(members).set({ siteIds: [] }));

  await renderScreen(SitePickerScreen, { seed });

  expect(await screen.findByText('You have no site yet')).toBeOnTheScreen();
});

it('tells a user with no organisation to ask for an invite', async () => {
  const { store } = await renderScreen(SitePickerScreen);

  act(() => void store.dispatch(meReceived({ ...store.getState().account.me!, memberships: [] })));

  expect(await screen.findByText('Ask your admin for an invite')).toBeOnTheScreen();
});
