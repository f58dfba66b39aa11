import type { ReactElement } from 'react';
import { MAX_PARAGRAPH_LENGTH } from '../../config/limits';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { Typography } from '../ui/Typography';

interface ReasonFieldProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  direction: 'in' | 'out';
  hasFix: boolean;
  value: string;
  onChange: (reason: string) => void;
}

const OUTSIDE_ZONE_REASONS = ['Working off site', 'GPS is wrong', 'Delivery'];
const NO_FIX_REASONS = ['No signal indoors', 'GPS is not working'];

/** Asks why a time entry is outside the geofence or has no fix. */
export function ReasonField({
  direction,
  hasFix,
  value,
  onChange,
  ...fieldProps
}: ReasonFieldProps): ReactElement {
  return (
    <Column>
      <Typography variant="label">
        Why are you clocking {direction} {hasFix ? 'from here' : 'without a location'}?
      </Typography>
      <Row wrap role="radiogroup" aria-label="Common reasons">
        {(hasFix ? OUTSIDE_ZONE_REASONS : NO_FIX_REASONS).map(reason => (
          <Chip
            key={reason}
            role="radio"
            fill
            label={reason}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </Row>
      <TextField
        label="Reason"
        hideLabel
        placeholder="Add a reason"
        multiline
        maxLength={MAX_PARAGRAPH_LENGTH}
        value={value}
        onChangeText={onChange}
        {...fieldProps}
      />
    </Column>
  );
}
