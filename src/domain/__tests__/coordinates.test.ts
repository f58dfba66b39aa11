import { parseCoordinates } from '../coordinates';

it.each([
  '51.5, -0.12',
  ' (51.5,-0.12) ',
  '51.5 \u22120.12',
  '51,5, -0,12',
  '51,5;-0,12',
  '51.5° N, 0.12° W',
  '51°30\'00.0"N 0°07\'12.0"W',
  'geo:51.5,-0.12',
  'https://www.google.com/maps/@51.5,-0.12,17z',
  'https://www.google.com/maps/place/Shop/@51.4,-0.2,17z/data=!3d51.5!4d-0.12',
  'https://maps.apple.com/?ll=51.5%2C-0.12&q=Shop',
  'https://www.openstreetmap.org/#map=17/51.5/-0.12',
])('reads %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: 51.5, lng: expect.closeTo(-0.12, 6) });
});

it.each([
  '',
  '51.5',
  '51,5',
  '91.0, 0.1',
  '51.5, 181.0',
  "51°75'N 0°07'W",
  '12 Mill Road',
  'https://maps.app.goo.gl/abc',
])('refuses "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});
