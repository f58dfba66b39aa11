import { isSecureServerUrl, parseServerUrl } from '../serverUrl';

it.each([
  [' Shifts.Example.com ', 'https://shifts.example.com'],
  ['HTTPS://shifts.example.com:443/', 'https://shifts.example.com'],
  ['shifts.example.com:8443/Api/', 'https://shifts.example.com:8443/Api'],
  ['http://192.168.1.20:8000', 'http://192.168.1.20:8000'],
  ['', null],
  ['my server', null],
  ['maya@example.com', null],
  ['ftp://example.com', null],
])('parses the address "%s" as %s', (address, expectedUrl) => {
  expect(parseServerUrl(address)).toBe(expectedUrl);
});

it.each([
  ['https://shifts.example.com', true],
  ['http://localhost:8000', true],
  ['http://192.168.1.20:8000', true],
  ['http://shifts.example.com', false],
  ['http://10.0.0.1.example.com', false],
])('treats %s as secure: %s', (serverUrl, expected) => {
  expect(isSecureServerUrl(serverUrl)).toBe(expected);
});
