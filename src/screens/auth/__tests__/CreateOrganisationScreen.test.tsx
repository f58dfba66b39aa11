import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { CreateOrganisationScreen } from '../CreateOrganisationScreen';

const server = setUpScriptedServer();

async function submitName(name: string) {
  await renderScreen(CreateOrganisationScreen, { serverUrl: server.url });
  fillFields({ 'Organisation name': name });
  await pressButton('Create organisation');
}

it('refuses a blank name', async () => {
  await submitName('  ');

  expect(await screen.findByText('Enter a name for your organisation')).toBeOnTheScreen();
});

it('repeats the same id when retried after a failure', async () => {
  server.respond('/orgs', { status: 503, body: 'Unavailable' });
  await submitName('Northgate Bakery');
  await screen.findByText(/The server is having trouble/);

  await pressButton('Create organisation');

  await waitFor(() => expect(server.listRequestBodies('/orgs')).toHaveLength(2));
  const [firstBody, secondBody] = server.listRequestBodies('/orgs');
  expect(secondBody).toEqual(firstBody);
});
