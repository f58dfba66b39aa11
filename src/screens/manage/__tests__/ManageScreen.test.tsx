import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ManageScreen } from '../ManageScreen';

it('hides Regions from a supervisor', async () => {
  await renderScreen(ManageScreen, { role: 'supervisor' });

  await screen.findByRole('button', { name: /^Templates/ });

  expect(screen.queryByRole('button', { name: /^Regions/ })).toBeNull();
});

it('opens the invites', async () => {
  await renderScreen(ManageScreen, { role: 'admin', routes: ['Invites'] });

  await pressButton(/^Invites/);

  expect(await screen.findByText('Route: Invites')).toBeOnTheScreen();
});
