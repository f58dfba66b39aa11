import { fireEvent, screen } from '@testing-library/react-native';
import { fillFields, pressButton, pressControl } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { SITE_ID, USER_ID } from '../../../../dev/testing/workspace';
import { sites } from '../../../database/schema/organisation';
import type { Role, Schemas } from '../../../types/api';
import { InvitesScreen } from '../InvitesScreen';
import { NewInviteScreen } from '../NewInviteScreen';

const EMAILS = ['jon@example.com', 'amy@example.com'];

const server = setUpScriptedServer();

async function fillInvite(role: Role = 'admin') {
  await renderScreen(NewInviteScreen, { role, serverUrl: server.url });
  fillFields({ Emails: ' Jon@Example.com; Amy Wu <amy@example.com>' });
}

function renderInvites(statuses: Schemas['InviteSummary']['status'][], role: Role = 'admin') {
  const body = statuses.map((status, index) => ({
    id: `invite-${index}`,
    email: EMAILS[index],
    role: 'worker',
    siteIds: [SITE_ID],
    teamIds: [],
    createdBy: USER_ID,
    expiresAt: '2027-01-17T09:00:00.000Z',
    status,
  }));
  server.respond('/invites', { body });
  return renderScreen(InvitesScreen, { role, serverUrl: server.url });
}

it('invites workers to the active site by default', async () => {
  server.respond('/invites', {
    status: 201,
    body: { invitedEmails: EMAILS, memberEmails: [], invalidEmails: [] },
  });
  await fillInvite();

  await pressButton('Send invite');

  await screen.findByText('Route: Tabs');
  expect(server.listRequestBodies('/invites')).toMatchObject([
    { emails: EMAILS, role: 'worker', siteIds: [SITE_ID] },
  ]);
});

it('says that an invite does not fill the vacant supervisor of a site', async () => {
  await renderScreen(NewInviteScreen, {
    role: 'admin',
    seed: ({ database }) =>
      database.write(async transaction => {
        await transaction.update(sites).set({ supervisorId: null });
      }),
  });

  await pressControl('radio', /^Supervisor/);

  expect(await screen.findByText(/corrective tasks stay unassigned/)).toBeVisible();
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
  await pressControl('checkbox', 'Canal Street');
  await pressButton('Done');

  await pressButton('Send invite');

  expect(await screen.findByText('Choose at least one site')).toBeOnTheScreen();
});

it('leaves only the address of a member in the field, with the reason', async () => {
  const body = { invitedEmails: [EMAILS[1]], memberEmails: [EMAILS[0]], invalidEmails: [] };
  server.respond('/invites', { status: 201, body });
  await fillInvite();

  await pressButton('Send invite');

  expect(await screen.findByText('Already a member: jon@example.com.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Emails')).toHaveDisplayValue('jon@example.com');
});

it('says when no invite is waiting', async () => {
  await renderInvites([]);

  expect(await screen.findByText('No invites waiting')).toBeOnTheScreen();
});

it('warns about mail that the mail server has not taken', async () => {
  await renderInvites(['retrying', 'sent']);

  expect(await screen.findByText(/1 email not sent yet/)).toBeOnTheScreen();
});

it('resends an expired invite', async () => {
  server.respond('/invites/invite-0/resend', { body: {} });
  await renderInvites(['expired']);

  await pressButton(/jon@example.com/);
  await pressButton('Resend with a new code');

  expect(await screen.findByText('New code on its way to jon@example.com')).toBeOnTheScreen();
});

it('revokes an invite after a confirmation', async () => {
  server.respond('/invites/invite-0', { body: {} });
  await renderInvites(['sent']);

  await pressButton(/jon@example.com/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
});

it('shows a worker no invites', async () => {
  await renderInvites(['sent'], 'worker');

  expect(screen.getByText('This is not available to you')).toBeOnTheScreen();
});
