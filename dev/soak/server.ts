import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { Pool, type QueryResultRow } from 'pg';
import { getLoopbackUrl, listBackendProcesses } from '../services/backend';
import {
  dropDatabase,
  executeSql,
  getDatabaseUrl,
  prepareDatabase,
  runServerCommand,
} from '../services/database';
import { checkServerPrerequisites } from '../services/prerequisites';
import { type ProcessGroup, startProcesses } from '../services/processes';

/** The real API on a database and a media directory of its own. No background job runs. */
export interface TestServer {
  url: string;
  query<Row extends QueryResultRow>(sql: string, parameters: unknown[]): Promise<Row[]>;
  createBackup(): Promise<void>;
  /** Stops the API, replaces its data with the backup, rotates the epoch and starts the API. */
  restoreBackup(): Promise<void>;
  close(): Promise<void>;
}

export async function startTestServer(): Promise<TestServer> {
  await checkServerPrerequisites();
  const databaseName = `shiftproof_soak_${process.pid}`;
  const databaseUrl = await prepareDatabase(databaseName);
  // A commit does not wait for the disk, because the database is dropped after use.
  await executeSql(databaseUrl, `alter database ${databaseName} set synchronous_commit = off`);
  const directory = await mkdtemp(join(tmpdir(), 'shiftproof-soak-'));
  const mediaDirectory = join(directory, 'media');
  const mediaBackupDirectory = join(directory, 'media-backup');
  const dumpPath = join(directory, 'database.dump');
  await mkdir(mediaDirectory);
  const apiPort = await getPort({ host: '127.0.0.1' });
  const url = getLoopbackUrl(apiPort);
  // The API contacts none of the other services during these tests.
  const unusedPorts = { smtpPort: apiPort, inboxPort: apiPort, oidcPort: apiPort };
  const apiProcesses = listBackendProcesses({
    databaseUrl,
    mediaDirectory,
    previewUrl: url,
    apiPort,
    ...unusedPorts,
  }).filter(({ name }) => name === 'api');
  let api: ProcessGroup;
  let pool: Pool;

  async function start(): Promise<void> {
    api = startProcesses(apiProcesses);
    pool = new Pool({ connectionString: databaseUrl, max: 2 });
    await api.waitForUrl(`${url}/health`);
  }

  async function stopAndDeleteData(): Promise<void> {
    await pool.end();
    await api.stop();
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true });
  }

  await start();
  return {
    url,
    query: async (sql, parameters) => (await pool.query(sql, parameters)).rows,
    async createBackup() {
      execFileSync('pg_dump', ['--format', 'custom', '--file', dumpPath, databaseUrl]);
      await rm(mediaBackupDirectory, { recursive: true, force: true });
      await cp(mediaDirectory, mediaBackupDirectory, { recursive: true });
    },
    async restoreBackup() {
      await stopAndDeleteData();
      await executeSql(getDatabaseUrl('postgres'), `create database ${databaseName}`);
      execFileSync('pg_restore', ['--single-transaction', '--dbname', databaseUrl, dumpPath]);
      await cp(mediaBackupDirectory, mediaDirectory, { recursive: true });
      runServerCommand(['python', '-m', 'shiftproof.rotate_epoch'], databaseUrl);
      await start();
    },
    async close() {
      await stopAndDeleteData();
      await rm(directory, { recursive: true });
    },
  };
}
