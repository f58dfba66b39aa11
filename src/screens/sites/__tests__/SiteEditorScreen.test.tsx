import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { listOutboxEntries } from '../../../../dev/testing/outbox';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ORG_ID, SITE_ID } from '../../../../dev/testing/workspace';
import { SiteEditorScreen } from '../SiteEditorScreen';

const NEW_SITE = { role: 'admin', params: { orgId: ORG_ID } } as const;
const STORED_SITE = { role: 'supervisor', params: { orgId: ORG_ID, siteId: SITE_ID } } as const;

async function editAndSave(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save site' }));
}

it.each([
  ['Radius', '50', { radiusM: 50 }],
  ['Centre', '51.6, -0.12', { lat: 51.6, lng: -0.12 }],
])('sends only the fields of %s when it changes', async (label, text, changes) => {
  const { database } = await renderScreen(SiteEditorScreen, STORED_SITE);

  await editAndSave(label, text);

  await screen.findByText('Site saved');
  const [entry] = await listOutboxEntries({ database });
  expect(entry?.payload).toEqual({ action: 'edit', changes, updatedAt: expect.any(String) });
});

it.each(['12', '1001', '50.5', ''])('refuses the radius "%s"', async text => {
  await renderScreen(SiteEditorScreen, STORED_SITE);

  await editAndSave('Radius', text);

  expect(await screen.findByText('Choose a radius between 25 m and 1,000 m')).toBeOnTheScreen();
});

it("fills the centre from the phone's location", async () => {
  const position = { lat: 52.2, lng: 0.14, accuracyM: 8 };
  await renderScreen(SiteEditorScreen, { ...NEW_SITE, device: { position } });

  await pressButton('Use my location');

  expect(await screen.findByDisplayValue('52.200000, 0.140000')).toBeOnTheScreen();
});

it("defaults to the phone's time zone", async () => {
  await renderScreen(SiteEditorScreen, { ...NEW_SITE, device: { timeZone: 'America/New_York' } });

  expect(await screen.findByRole('button', { name: /^Time zone: New York/ })).toBeOnTheScreen();
});

it('says that a site without a supervisor leaves corrective tasks unassigned', async () => {
  await renderScreen(SiteEditorScreen, NEW_SITE);

  expect(await screen.findByText(/corrective task .* is left unassigned/)).toBeOnTheScreen();
});

it('does not let a supervisor create a site', async () => {
  await renderScreen(SiteEditorScreen, { ...NEW_SITE, role: 'supervisor' });

  expect(await screen.findByText('This is not available to you')).toBeOnTheScreen();
});
