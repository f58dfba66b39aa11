import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { Crosshair } from 'react-native-feather/icons/Crosshair';
import { MapPin } from 'react-native-feather/icons/MapPin';
import { formatCoordinates, parseCoordinates } from '../../domain/coordinates';
import type { SiteSettings, SiteFormValues } from '../../domain/siteForm';
import type { LocationFix } from '../../types/api';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { TextField } from '../ui/TextField';
import { Typography } from '../ui/Typography';
import { CentreLocator } from './CentreLocator';

interface SiteZoneFieldsProps {
  control: Control<SiteFormValues, unknown, SiteSettings>;
}

function describeCentre(text: string, locationFix: LocationFix | null): string {
  if (locationFix) {
    return `Your location, accurate to about ${Math.ceil(locationFix.accuracyM)} m.`;
  }
  const coordinates = parseCoordinates(text);
  return coordinates && formatCoordinates(coordinates) !== text
    ? `Read as ${formatCoordinates(coordinates)}.`
    : 'Paste coordinates from a map app, or use your location.';
}

export function SiteZoneFields({ control }: SiteZoneFieldsProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'centre' });
  const [isLocating, setIsLocating] = useState(false);
  const [locationFix, setLocationFix] = useState<LocationFix | null>(null);

  function setCentre(text: string, sourceFix: LocationFix | null = null): void {
    setIsLocating(false);
    setLocationFix(sourceFix);
    onChange(text);
  }

  return (
    <>
      <TextField
        ref={ref}
        label="Centre"
        icon={MapPin}
        placeholder="Latitude, longitude"
        hint={describeCentre(value, locationFix)}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={text => setCentre(text)}
        onBlur={onBlur}
      />
      {isLocating ? (
        <CentreLocator onLocate={newFix => setCentre(formatCoordinates(newFix), newFix)} />
      ) : (
        <Button
          label="Use my location"
          variant="secondary"
          icon={Crosshair}
          compact
          onPress={() => setIsLocating(true)}
        />
      )}
      <FormTextField
        control={control}
        name="radiusM"
        label="Radius"
        hint="Clocking in from further away needs a reason."
        inputMode="numeric"
        maxLength={4}
        trailing={
          <Typography variant="input" color="textMuted">
            m
          </Typography>
        }
      />
    </>
  );
}
