"""Whether a location fix is inside a site's zone."""

from dataclasses import dataclass
from math import asin, cos, radians, sin, sqrt

from shiftproof.models.organisation import Site
from shiftproof.schemas.base import LocationFix

EARTH_RADIUS_M = 6_371_008.8
MAX_ACCURACY_ALLOWANCE_M = 50
# A fix less accurate than this is not used.
MAX_FIX_ACCURACY_M = 100


@dataclass(frozen=True)
class GeofenceResult:
    distance_m: float
    inside_fence: bool


def calculate_distance_m(site: Site, location_fix: LocationFix) -> float:
    """Return the haversine distance."""
    lat_term = sin(radians(location_fix.lat - site.lat) / 2) ** 2
    lng_term = sin(radians(location_fix.lng - site.lng) / 2) ** 2
    lng_scale = cos(radians(site.lat)) * cos(radians(location_fix.lat))
    return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(lat_term + lng_scale * lng_term)))


def evaluate_geofence(site: Site, location_fix: LocationFix) -> GeofenceResult:
    distance_m = calculate_distance_m(site, location_fix)
    allowance_m = min(location_fix.accuracy_m, MAX_ACCURACY_ALLOWANCE_M)
    return GeofenceResult(distance_m, distance_m <= site.radius_m + allowance_m)
