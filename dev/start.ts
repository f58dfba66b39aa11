// `npm run dev`: starts the API, the worker, a mail inbox, an OIDC provider, Metro and the preview.
import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import getPort from 'get-port';
import { loadSampleData } from './sampleData';
import { TEST_LOGINS } from './sampleData/logins';
import { getLoopbackUrl, listBackendProcesses } from './services/backend';
import { DATABASE_URL, prepareDatabase } from './services/database';
import { checkServerPrerequisites, exitWithAdvice } from './services/prerequisites';
import { EXPO_ENVIRONMENT, startProcesses } from './services/processes';
import { clearInterruptedLoad, loadIfEmpty } from './services/sampleLoad';

const PORTS = {
  apiPort: 8000,
  metroPort: 8081,
  previewPort: 8082,
  smtpPort: 1025,
  inboxPort: 1080,
  oidcPort: 9400,
};

const serverUrl = getLoopbackUrl(PORTS.apiPort);
const mailUrl = getLoopbackUrl(PORTS.inboxPort);
const previewUrl = `http://localhost:${PORTS.previewPort}`;

async function checkPortsAreFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port) {
      exitWithAdvice(`Port ${port} is in use. Stop the program that is using it, then try again.`);
    }
  }
}

function printSummary(): void {
  const logins = TEST_LOGINS.map(
    ({ email, password, description }) => `  ${email} / ${password}  (${description})`,
  );
  console.log(`
Shiftproof is running. Ctrl-C stops everything.

  Preview     ${previewUrl}
  API         ${serverUrl}
  Mail inbox  ${mailUrl}
  Metro       http://localhost:${PORTS.metroPort}  (for npm run android and npm run ios)

Test logins:
${logins.join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  await checkServerPrerequisites();
  await checkPortsAreFree();
  const databaseUrl = await prepareDatabase(new URL(DATABASE_URL).pathname.slice(1));
  await clearInterruptedLoad(databaseUrl);
  const mediaDirectory = resolve('dev/.data/media');
  mkdirSync(mediaDirectory, { recursive: true });

  const env = { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_SERVER_URL: serverUrl, BROWSER: 'none' };
  const processes = startProcesses([
    ...listBackendProcesses({ ...PORTS, databaseUrl, mediaDirectory, previewUrl }),
    { name: 'metro', command: `npx expo start --localhost --port ${PORTS.metroPort}`, env },
    {
      name: 'preview',
      command: `npx expo start dev --web --localhost --port ${PORTS.previewPort}`,
      env,
    },
  ]);
  void processes.ended.then(() => process.exit());

  try {
    await processes.waitForUrl(`${serverUrl}/health`);
    await processes.waitForUrl(mailUrl);
    await loadIfEmpty(databaseUrl, () => loadSampleData({ serverUrl, databaseUrl, mailUrl }));
    await processes.waitForUrl(previewUrl);
    printSummary();
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    await processes.stop();
  }
}

void startDevelopment();
