const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|scripts)\/|^\/?src\/.*__tests__\//;

const BROWSER_PACKAGES = [
  '@expo/metro-runtime',
  'idb-keyval',
  'react-dom',
  'react-native-web',
  'sql.js',
];

// Test logins use the domains that RFC 2606 reserves for examples and tests.
const TEST_EMAIL_PATTERN =
  /[\w.+-]{1,64}@(?:example\.(?:com|net|org)|[\w.-]+\.(?:example|test))\b/g;
const PLACEHOLDER_EMAIL_PATTERN = /^(name|you)@/;

function isBrowserSource(sourcePath: string): boolean {
  return BROWSER_PACKAGES.some(name => sourcePath.includes(`node_modules/${name}/`));
}

/** Returns one line per fault. `sourcePaths` are relative to the repository's root. */
export function findBundleViolations(sourcePaths: string[], bundleText: string): string[] {
  const developmentPaths = sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const testEmails = (bundleText.match(TEST_EMAIL_PATTERN) ?? []).filter(
    email => !PLACEHOLDER_EMAIL_PATTERN.test(email),
  );
  return [
    ...developmentPaths.map(source => `Development source: ${source}`),
    ...sourcePaths.filter(isBrowserSource).map(source => `Browser-only source: ${source}`),
    ...testEmails.map(email => `Test login: ${email}`),
  ];
}
