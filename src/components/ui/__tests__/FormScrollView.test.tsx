import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Controller, useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { pressButton } from '../../../../dev/testing/formActions';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { spacing } from '../../../styles/metrics';
import { Button } from '../Button';
import { PickerField } from '../PickerField';
import { Screen } from '../Screen';

const FIELD_OFFSETS = { region: 100, site: 700, team: 900 };
const FIELD_NAMES = ['region', 'site', 'team'] as const;

const scrollViewMethods = ScrollView.prototype as ScrollView & { getInnerViewRef: () => object };
const scrollTo = jest.mocked(scrollViewMethods.scrollTo);

function PickerForm() {
  const { control, handleSubmit } = useForm({
    defaultValues: { region: 'North', site: '', team: '' },
  });
  return (
    <Screen footer={<Button label="Save" onPress={handleSubmit(() => undefined)} />}>
      {FIELD_NAMES.map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ required: `Choose a ${name}` }}
          render={({ field, fieldState }) => (
            <PickerField
              ref={field.ref}
              label={name}
              error={fieldState.error?.message}
              onPress={() => undefined}
            />
          )}
        />
      ))}
    </Screen>
  );
}

// Jest has no layout, so a field's offset is looked up by its label.
function measureField(this: View, ...[, onSuccess]: Parameters<View['measureLayout']>) {
  const field = screen.UNSAFE_root.find(node => node.instance === this);
  const name = FIELD_NAMES.find(label => within(field).queryByText(label));
  onSuccess(0, FIELD_OFFSETS[name!], 0, 0);
}

beforeEach(() => {
  scrollTo.mockClear();
  jest.mocked(scrollViewMethods.getInnerViewRef).mockReturnValue({});
  jest.mocked(View.prototype.measureLayout).mockImplementation(measureField);
  jest.mocked(KeyboardController.dismiss).mockResolvedValue();
});

it('scrolls to the first invalid picker on submit', async () => {
  await renderScreen(PickerForm);

  await pressButton('Save');

  await waitFor(() =>
    expect(scrollTo).toHaveBeenLastCalledWith({
      y: FIELD_OFFSETS.site - spacing.lg,
      animated: true,
    }),
  );
});

it('scrolls only once the keyboard has closed', async () => {
  let finishDismissal = () => {};
  const dismissal = new Promise<void>(resolve => (finishDismissal = resolve));
  jest.mocked(KeyboardController.dismiss).mockReturnValue(dismissal);
  await renderScreen(PickerForm);

  await pressButton('Save');
  await act(() => new Promise(resolve => requestAnimationFrame(resolve)));
  expect(scrollTo).not.toHaveBeenCalled();

  finishDismissal();
  await waitFor(() => expect(scrollTo).toHaveBeenCalled());
});
