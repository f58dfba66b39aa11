import { type ReactElement, useState } from 'react';
import { type Option, OptionList } from './OptionList';
import { PickerField, type PickerFieldProps } from './PickerField';
import { Sheet } from './Sheet';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet visible={isOpen} title={fieldProps.label} onClose={() => setIsOpen(false)}>
        <OptionList
          role="radio"
          options={options}
          selectedValues={[value]}
          onSelect={selectedValue => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      </Sheet>
    </>
  );
}
