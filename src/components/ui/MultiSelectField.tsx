import { type ReactElement, useState } from 'react';
import { toggleValue } from '../../utils/arrays';
import { Button } from './Button';
import { type Option, OptionList } from './OptionList';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

interface MultiSelectFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<string>[];
  values: string[];
  onChange: (values: string[]) => void;
}

const MAX_NAMED_VALUE_COUNT = 3;

function summarizeLabels(labels: string[]): string {
  const namedLabels = labels.slice(0, MAX_NAMED_VALUE_COUNT).join(', ');
  const otherCount = labels.length - MAX_NAMED_VALUE_COUNT;
  return otherCount > 0 ? `${namedLabels} and ${otherCount} more` : namedLabels;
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
        valueText={summarizeLabels(selectedOptions.map(option => option.label))}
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
