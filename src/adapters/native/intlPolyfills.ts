// Hermes rejects some IANA zone names and lacks the `longOffset` format that @date-fns/tz parses.
// Each polyfill depends on those above it.
import '@formatjs/intl-getcanonicallocales/polyfill-force.js';
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-numberformat/polyfill-force.js';
import '@formatjs/intl-numberformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { timeProvider } from './timeProvider';

interface PolyfilledDateTimeFormat {
  __setDefaultTimeZone(timeZone: string): void;
}

/** The polyfill cannot read the phone's zone, and uses UTC until it is given one. */
function setDefaultTimeZone(timeZone: string): void {
  try {
    (Intl.DateTimeFormat as unknown as PolyfilledDateTimeFormat).__setDefaultTimeZone(timeZone);
  } catch (error) {
    // A zone newer than the polyfill's data must not stop the app: site times name their own zone.
    console.warn(`Intl.DateTimeFormat keeps UTC as its default instead of "${timeZone}"`, error);
  }
}

setDefaultTimeZone(timeProvider.getTimeZone());
