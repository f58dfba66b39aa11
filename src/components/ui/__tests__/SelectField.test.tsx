import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { Screen } from '../Screen';
import { SelectField } from '../SelectField';

const OPTIONS = [
  { value: 'north', label: 'North' },
  { value: 'south', label: 'South' },
];

function RegionForm() {
  const [value, setValue] = useState('north');
  return (
    <Screen>
      <SelectField label="Region" options={OPTIONS} value={value} onChange={setValue} />
    </Screen>
  );
}

it('shows the option that was chosen in its sheet', async () => {
  await renderScreen(RegionForm);

  await userEvent.press(screen.getByRole('button', { name: 'Region: North' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'South' }));

  expect(
    await screen.findByRole('button', { name: 'Region: South', includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
