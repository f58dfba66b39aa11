import { parseDecimal } from './decimal';
import type { Coordinates } from './geofence';

// A fraction is required, so that "51,5" is never read as latitude 51 and longitude 5.
const DECIMAL_PAIR_PATTERN = /^\(?([+-]?\d+[.,]\d+)°?[,;\s]+([+-]?\d+[.,]\d+)°?\)?$/;

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = String.raw`${NUMBER}\s*(?:°\s*(?:${NUMBER}\s*['′’]\s*(?:${NUMBER}\s*["″”]\s*)?)?)?`;
const COMPASS_PAIR_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[,;\s]*${ANGLE}([EW])$`, 'i');

// A link may hold both a pin and the centre of the view, so the pin's patterns come first.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /[?&]mlat=(-?[\d.]+)&mlon=(-?[\d.]+)/,
  /[?&](?:q|query|ll|coordinate)=(-?[\d.]+)(?:,|%2C)(?:\+|%20)?(-?[\d.]+)/i,
  /(?:\/@|^geo:)(-?[\d.]+),(-?[\d.]+)/,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/,
];

function createCoordinates(lat: number | null, lng: number | null): Coordinates | null {
  const isValid = lat !== null && lng !== null && Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isValid ? { lat, lng } : null;
}

/** `parts` are the degrees, minutes, seconds and compass letter of one angle. */
function parseAngle(parts: (string | undefined)[]): number | null {
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(part => parseDecimal(part ?? '') ?? 0);
  if (minutes >= 60 || seconds >= 60) {
    return null;
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[SW]/i.test(parts[3] ?? '') ? -magnitude : magnitude;
}

/** Reads what map apps copy: decimal degrees, degrees with compass letters, or a full link. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.trim().replace(/\u2212/g, '-');
  const compassMatch = COMPASS_PAIR_PATTERN.exec(normalizedText);
  if (compassMatch) {
    const lat = parseAngle(compassMatch.slice(1, 5));
    return createCoordinates(lat, parseAngle(compassMatch.slice(5)));
  }
  for (const pattern of [DECIMAL_PAIR_PATTERN, ...LINK_PATTERNS]) {
    const [, latText, lngText] = pattern.exec(normalizedText) ?? [];
    if (latText && lngText) {
      return createCoordinates(parseDecimal(latText), parseDecimal(lngText));
    }
  }
  return null;
}

/** Six decimal places resolve about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
