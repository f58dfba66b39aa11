import { tzOffset } from '@date-fns/tz';
import { type RawTimeZone, rawTimeZones } from '@vvo/tzdb';
import { joinDetails } from '../utils/text';

// Hermes has no `Intl.supportedValuesOf`, so the zones come from a bundled list.

export interface TimeZoneOption {
  value: string;
  label: string;
  description?: string;
}

const UTC = 'UTC';

function findTimeZone(name: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(zone => zone.name === name) ??
    rawTimeZones.find(zone => zone.group.includes(name))
  );
}

function formatOffset(offsetMinutes: number): string {
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

function getTimeZoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** The label has the standard offset, which does not follow daylight saving. */
function createOption(zone: RawTimeZone, value: string): TimeZoneOption {
  const city = getTimeZoneCity(zone.name);
  const otherCities = zone.mainCities.filter(otherCity => otherCity !== city);
  return {
    value,
    label: `${city} (${formatOffset(zone.rawOffsetInMinutes)})`,
    description: joinDetails(zone.countryName, otherCities.join(', ')),
  };
}

/** An older phone may not know a recently added zone. */
export function isSupportedTimeZone(name: string): boolean {
  return name.length > 0 && !Number.isNaN(tzOffset(name, new Date(0)));
}

/** A phone may report a bare offset as its zone, which a site cannot use. That gives ''. */
export function getDefaultTimeZone(phoneTimeZone: string): string {
  return phoneTimeZone === UTC || findTimeZone(phoneTimeZone) ? phoneTimeZone : '';
}

/** Lists `selectedName` first, which may be an alias, and then the other zones by city. */
export function listTimeZoneOptions(selectedName: string): TimeZoneOption[] {
  const selectedZone = findTimeZone(selectedName);
  const otherOptions = rawTimeZones
    .filter(zone => zone !== selectedZone)
    .map(zone => createOption(zone, zone.name))
    .sort((first, second) => (first.label < second.label ? -1 : 1));
  if (selectedZone) {
    return [createOption(selectedZone, selectedName), ...otherOptions];
  }
  const unlistedOption = { value: selectedName, label: getTimeZoneCity(selectedName) };
  return selectedName ? [unlistedOption, ...otherOptions] : otherOptions;
}
