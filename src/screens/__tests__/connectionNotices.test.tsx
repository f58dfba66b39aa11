import { act, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { CreateOrganisationScreen } from '../auth/CreateOrganisationScreen';
import { EditPasswordScreen } from '../auth/EditPasswordScreen';
import { JoinOrganisationScreen } from '../auth/JoinOrganisationScreen';
import { NewPackScreen } from '../exports/NewPackScreen';
import { NewInviteScreen } from '../members/NewInviteScreen';

it.each([
  ['Creating an organisation', CreateOrganisationScreen],
  ['Saving a password', EditPasswordScreen],
  ['Joining', JoinOrganisationScreen],
  ['Creating a pack', NewPackScreen],
  ['Sending an invite', NewInviteScreen],
])('says "%s needs a connection" while offline', async (action, Component) => {
  await renderScreen(Component, { role: 'admin', device: { isOnline: false } });

  expect(await screen.findByText(new RegExp(`${action} needs a connection`))).toBeVisible();
});

it('removes the notice when the connection returns', async () => {
  const { device } = await renderScreen(EditPasswordScreen, { device: { isOnline: false } });
  await screen.findByText(/needs a connection/);

  await act(async () => device.update({ isOnline: true }));

  expect(screen.queryByText(/needs a connection/)).toBeNull();
});
