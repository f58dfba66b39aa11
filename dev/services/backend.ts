import type { ProcessDefinition } from './processes';

export interface BackendOptions {
  databaseUrl: string;
  mediaDirectory: string;
  previewUrl: string;
  apiPort: number;
  smtpPort: number;
  /** The port of maildev's web inbox and its API. */
  inboxPort: number;
  oidcPort: number;
}

export const JWT_SECRET = 'development-signing-key-that-is-not-a-secret';

const LOOPBACK_ADDRESS = '127.0.0.1';
const CELERY_COMMAND = 'poetry run celery --quiet --app shiftproof.jobs.celery_app';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_ADDRESS}:${port}`;
}

function createServerEnvironment(options: BackendOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    JWT_SECRET,
    MEDIA_DIRECTORY: options.mediaDirectory,
    CORS_ORIGINS: JSON.stringify([options.previewUrl]),
    BCRYPT_ROUNDS: '4',
    LOG_LEVEL: 'warning',
    JOB_POLL_INTERVAL_SECONDS: '0.5',
    MISSED_CLOCK_OUT_INTERVAL_SECONDS: '2',
    MAIL_FROM: 'Shiftproof <shiftproof@example.com>',
    SMTP_HOST: LOOPBACK_ADDRESS,
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    PUBLIC_URL: getLoopbackUrl(options.apiPort),
    OIDC_ISSUER: getLoopbackUrl(options.oidcPort),
    OIDC_CLIENT_ID: 'shiftproof',
    OIDC_CLIENT_SECRET: 'development-client-secret',
    OIDC_RETURN_URLS: JSON.stringify(['shiftproof://sso', `${options.previewUrl}/sso.html`]),
    // The sample data and the tests register everyone from one address.
    RATE_LIMIT_PER_ADDRESS: '100000',
  };
}

/** Lists the processes behind the app, for `npm run dev` and for Playwright. */
export function listBackendProcesses(options: BackendOptions): ProcessDefinition[] {
  const env = createServerEnvironment(options);
  return [
    {
      name: 'api',
      command: `poetry run uvicorn --factory shiftproof.main:create_app --port ${options.apiPort} --log-level warning`,
      cwd: 'server',
      env,
    },
    { name: 'worker', command: `${CELERY_COMMAND} worker`, cwd: 'server', env },
    // Without `exec`, SIGTERM ends the shell, and a later SIGKILL no longer reaches its child.
    { name: 'beat', command: `exec ${CELERY_COMMAND} beat`, cwd: 'server', env },
    { name: 'oidc', command: 'npx tsx dev/services/oidcProvider.mts', env },
    {
      name: 'mail',
      command: `npx maildev --silent --ip ${LOOPBACK_ADDRESS} --smtp ${options.smtpPort} --web-ip ${LOOPBACK_ADDRESS} --web ${options.inboxPort}`,
    },
  ];
}
