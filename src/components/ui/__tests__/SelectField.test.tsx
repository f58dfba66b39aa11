import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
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

  await pressButton('Region: North');
  await pressControl('radio', 'South');

  expect(
    await screen.findByRole('button', { name: 'Region: South', includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
