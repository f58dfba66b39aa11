import { type ReactElement, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Maximize } from 'react-native-feather/icons/Maximize';
import { MAX_NAME_LENGTH, MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import {
  canBeCritical,
  type ItemDetails,
  type ItemFormValues,
} from '../../domain/templateItemForm';
import { ScannerModal } from '../scanner/ScannerModal';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DecimalField } from '../ui/DecimalField';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormTextField';
import { Column, Row } from '../ui/Layout';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface ItemFieldsProps {
  control: Control<ItemFormValues, unknown, ItemDetails>;
}

interface LimitFieldProps extends ItemFieldsProps {
  name: 'min' | 'max';
  label: string;
}

// The degree sign is hard to find on a phone's keyboard.
const SUGGESTED_UNITS = ['°C', '°F'];

function LimitField({ control, name, label }: LimitFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: 'max' } });
  return (
    <DecimalField
      ref={ref}
      label={label}
      placeholder="None"
      error={fieldState.error?.message}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

export function NumberLimitFields({ control }: ItemFieldsProps): ReactElement {
  const { field: unit } = useController({ control, name: 'unit' });
  return (
    <>
      <FieldRow>
        <LimitField control={control} name="min" label="Minimum" />
        <LimitField control={control} name="max" label="Maximum" />
      </FieldRow>
      <Row align="flex-end">
        <Column grow>
          <FormTextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="Optional"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
          />
        </Column>
        {SUGGESTED_UNITS.map(name => (
          <Chip key={name} label={name} onPress={() => unit.onChange(name)} />
        ))}
      </Row>
    </>
  );
}

export function ExpectedCodeField({ control }: ItemFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'expectedCode' });
  const [isScanning, setIsScanning] = useState(false);
  return (
    <>
      <FormTextField
        control={control}
        name="expectedCode"
        label="Expected code"
        hint="Any other code fails. Leave it empty to accept every code."
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_PARAGRAPH_LENGTH}
      />
      <Button
        label="Scan the code"
        variant="secondary"
        icon={Maximize}
        compact
        onPress={() => setIsScanning(true)}
      />
      <ScannerModal
        visible={isScanning}
        subject="Expected code"
        onScan={scan => field.onChange(scan.value)}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
}

export function ItemRuleFields({ control }: ItemFieldsProps): ReactElement {
  const showsCritical = canBeCritical(useWatch({ control, name: 'kind' }));
  const { field: required } = useController({ control, name: 'required' });
  const { field: critical } = useController({ control, name: 'critical' });
  const { field: safetyCritical } = useController({ control, name: 'safetyCritical' });
  return (
    <ListGroup>
      <SwitchRow
        title="Required"
        subtitle="Must be answered to finish"
        value={required.value}
        onChange={required.onChange}
      />
      {showsCritical && (
        <SwitchRow
          title="Critical"
          subtitle="A fail creates a corrective task"
          value={critical.value}
          onChange={critical.onChange}
        />
      )}
      {showsCritical && critical.value && (
        <SwitchRow
          title="Safety-critical"
          subtitle="That task gets the highest priority"
          value={safetyCritical.value}
          onChange={safetyCritical.onChange}
        />
      )}
    </ListGroup>
  );
}
