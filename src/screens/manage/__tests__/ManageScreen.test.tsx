import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ManageScreen } from '../ManageScreen';

it('hides Regions from a supervisor', async () => {
  await renderScreen(ManageScreen, { role: 'supervisor' });

  await screen.findByRole('button', { name: /^Templates/ });

  expect(screen.queryByRole('button', { name: /^Regions/ })).toBeNull();
});

it('opens a new invite', async () => {
  await renderScreen(ManageScreen, { role: 'admin', routes: ['NewInvite'] });

  fireEvent.press(await screen.findByRole('button', { name: /^Invite someone/ }));

  expect(await screen.findByText('Route: NewInvite')).toBeOnTheScreen();
});
