import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import getPort from 'get-port';
import sirv from 'sirv';
import { getLoopbackUrl, listBackendProcesses } from '../../dev/services/backend';
import { dropDatabase, prepareDatabase } from '../../dev/services/database';
import { checkServerPrerequisites } from '../../dev/services/prerequisites';
import { EXPO_ENVIRONMENT, startProcesses } from '../../dev/services/processes';
import { createSampleDataServer } from './sampleDataServer';

// Expo accepts an output directory inside its project root only.
const PREVIEW_DIRECTORY = 'dev/build';

async function exportPreview() {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', 'build'],
    { cwd: 'dev', env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
}

/** Starts the real server on an empty database, and serves the preview. Returns the teardown. */
export default async function startEnvironment() {
  await checkServerPrerequisites();
  await exportPreview();

  const databaseName = `shiftproof_e2e_${process.pid}`;
  const previewPort = await getPort({ host: '127.0.0.1' });
  const options = {
    databaseUrl: await prepareDatabase(databaseName),
    mediaDirectory: await mkdtemp(join(tmpdir(), 'shiftproof-media-')),
    previewUrl: getLoopbackUrl(previewPort),
    apiPort: await getPort({ host: '127.0.0.1' }),
    smtpPort: await getPort({ host: '127.0.0.1' }),
    inboxPort: await getPort({ host: '127.0.0.1' }),
    oidcPort: await getPort({ host: '127.0.0.1' }),
  };
  const backend = startProcesses(listBackendProcesses(options));
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true }));
  previewServer.listen(previewPort, '127.0.0.1');

  const serverUrl = getLoopbackUrl(options.apiPort);
  const mailUrl = getLoopbackUrl(options.inboxPort);
  const sampleDataPort = await getPort({ host: '127.0.0.1' });
  const sampleDataServer = createSampleDataServer({
    serverUrl,
    mailUrl,
    databaseUrl: options.databaseUrl,
  });
  sampleDataServer.listen(sampleDataPort, '127.0.0.1');

  process.env.E2E_PREVIEW_URL = options.previewUrl;
  process.env.E2E_SERVER_URL = serverUrl;
  process.env.E2E_INBOX_URL = mailUrl;
  process.env.E2E_SAMPLE_DATA_URL = getLoopbackUrl(sampleDataPort);

  async function stopEnvironment() {
    previewServer.close();
    sampleDataServer.close();
    await backend.stop();
    await dropDatabase(databaseName);
    await rm(options.mediaDirectory, { recursive: true });
  }

  try {
    await backend.waitForUrl(`${serverUrl}/health`);
    await backend.waitForUrl(`${mailUrl}/api/healthz`);
    await backend.waitForUrl(
      `${getLoopbackUrl(options.oidcPort)}/.well-known/openid-configuration`,
    );
  } catch (error) {
    await stopEnvironment();
    throw error;
  }

  let isTearingDown = false;
  void backend.ended.then(() => {
    if (!isTearingDown) {
      console.error('A backend process exited, so the test run is interrupted.');
      // Playwright answers SIGINT by skipping the remaining tests and running the teardown.
      process.kill(process.pid, 'SIGINT');
    }
  });
  return () => {
    isTearingDown = true;
    return stopEnvironment();
  };
}
