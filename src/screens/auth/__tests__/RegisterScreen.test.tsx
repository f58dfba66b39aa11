import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { setUpScriptedServer } from '../../../../dev/testing/scriptedServer';
import { RegisterScreen } from '../RegisterScreen';

const server = setUpScriptedServer();

async function fillRegistration(password = 'correct horse') {
  await renderScreen(RegisterScreen, { role: null, serverUrl: server.url });
  fillFields({ 'Your name': 'Maya Osei', Email: 'maya@example.com', Password: password });
}

it.each([
  ['short', 'Use at least 8 characters'],
  ['é'.repeat(37), 'This password is too long. Choose a shorter one'],
])('refuses the password "%s"', async (password, expectedMessage) => {
  await fillRegistration(password);

  await pressButton('Create account');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('reports an email that already has an account', async () => {
  server.refuse('/auth/register', 409, 'email_taken');
  await fillRegistration();

  await pressButton('Create account');

  expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
});

it('asks before discarding the input', async () => {
  await fillRegistration();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
