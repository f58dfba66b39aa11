import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { saveRegion } from '../../../services/regions';
import { RegionsScreen } from '../RegionsScreen';

function renderRegions() {
  return renderScreen(RegionsScreen, {
    role: 'admin',
    seed: context => saveRegion(context, 'region-id', 'North'),
  });
}

it('renames a region', async () => {
  await renderRegions();
  await pressButton('Actions for North');
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByLabelText('Region name'), 'South');
  await pressButton('Save region');

  expect(await screen.findByRole('button', { name: 'Actions for South' })).toBeOnTheScreen();
});

it('opens a region for renaming when its row is pressed', async () => {
  await renderRegions();

  fireEvent.press(await screen.findByText('North'));

  expect(await screen.findByLabelText('Region name')).toHaveDisplayValue('North');
});

it('refuses a name that another region has', async () => {
  await renderRegions();
  await pressButton('Add region');

  fireEvent.changeText(await screen.findByLabelText('Region name'), ' north ');
  await pressButton('Save region');

  expect(await screen.findByText('There is already a region with this name')).toBeOnTheScreen();
});

it('deletes an empty region', async () => {
  await renderRegions();

  await pressButton('Actions for North');
  await pressButton('Delete');
  await pressButton('Delete region');

  expect(await screen.findByText('No regions yet')).toBeOnTheScreen();
});
