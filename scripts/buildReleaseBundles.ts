// Builds the JavaScript of a release as Gradle and Xcode do, and checks what it contains.
import { execFile, execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { findBundleViolations } from './bundleRules';

const PLATFORMS = ['android', 'ios'];
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function exportBundle(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'export:embed', ...Object.entries(options).flat()],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function compileBytecode(bundlePath: string): Promise<void> {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no hermesc for platform ${process.platform}`);
  }
  await promisify(execFile)(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    '-emit-binary',
    '-O',
    '-w',
    // Moves the debug information out of the bytecode, into a file beside it.
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(2)} MB`);
}

function checkBundle(bundlePath: string): void {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const sourcePaths = sourceMap.sources.map(source =>
    source.replace(process.cwd(), '').replaceAll('\\', '/'),
  );
  const violations = findBundleViolations(sourcePaths, readFileSync(bundlePath, 'utf8'));
  if (violations.length > 0) {
    console.error(`${bundlePath} is not fit for release:\n${violations.join('\n')}`);
    process.exit(1);
  }
}

function buildBundle(platform: string): string {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  exportBundle(platform, bundlePath);
  checkBundle(bundlePath);
  return bundlePath;
}

// hermesc uses one core, so the platforms compile side by side. A rejection ends the process.
void Promise.all(PLATFORMS.map(buildBundle).map(compileBytecode));
