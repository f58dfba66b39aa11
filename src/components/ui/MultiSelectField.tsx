import { type ReactElement, useState } from 'react';
import { toggleValue } from '../../utils/arrays';
import { summarizeNames } from '../../utils/text';
import { Button } from './Button';
import { type Option, OptionList } from './OptionList';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

interface MultiSelectFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<string>[];
  values: string[];
  onChange: (values: string[]) => void;
}

export function MultiSelectField({
  options,
  values,
  onChange,
  ...fieldProps
}: MultiSelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(option => values.includes(option.value));
  return (
    <>
      <PickerField
        valueText={summarizeNames(selectedOptions.map(option => option.label))}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          role="checkbox"
          options={options}
          selectedValues={values}
          onSelect={value => onChange(toggleValue(values, value))}
        />
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
