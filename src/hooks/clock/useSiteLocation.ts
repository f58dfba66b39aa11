import type { Site } from '../../database/schema/organisation';
import { evaluateGeofence, type GeofenceResult } from '../../domain/geofence';
import { type DeviceLocation, useLocationFix } from './useLocationFix';

export interface SiteLocation extends DeviceLocation {
  /** Null while there is no fix. */
  geofence: GeofenceResult | null;
  /** True when the search has settled on anything but a fix inside the geofence. */
  isReasonRequired: boolean;
}

/** Follows the device's position relative to `site`. */
export function useSiteLocation(site: Site): SiteLocation {
  const location = useLocationFix();
  const geofence = location.locationFix && evaluateGeofence(site, location.locationFix);
  const isReasonRequired = location.status !== 'locating' && !geofence?.insideFence;
  return { ...location, geofence, isReasonRequired };
}
