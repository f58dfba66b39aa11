import cases from '../../../test-vectors/geofence.json';
import { evaluateGeofence } from '../geofence';

it.each(cases)('$name', ({ site, locationFix, expected }) => {
  expect(evaluateGeofence(site, locationFix)).toEqual({
    distanceM: expect.closeTo(expected.distanceM, 2),
    insideFence: expected.insideFence,
  });
});
