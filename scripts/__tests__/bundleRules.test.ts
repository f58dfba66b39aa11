import { findBundleViolations } from '../bundleRules';

it.each([
  '/dev/standIns/sqlJsDriver.ts',
  '/src/database/__tests__/client.test.ts',
  '/node_modules/react-native-web/dist/index.js',
])('refuses the source %s', sourcePath => {
  expect(findBundleViolations([sourcePath], '')).toEqual([expect.stringContaining(sourcePath)]);
});

it("accepts a library's own dev directory", () => {
  expect(findBundleViolations(['/node_modules/library/dev/index.js'], '')).toEqual([]);
});

it('refuses a test login', () => {
  expect(findBundleViolations([], 'email: "maya@example.com"')).toEqual([
    'Test login: maya@example.com',
  ]);
});

it("accepts a field's placeholder address", () => {
  expect(findBundleViolations([], 'placeholder: "name@example.com"')).toEqual([]);
});
