import type { ProcessDefinition } from './processes';

export interface BackendOptions {
  databaseUrl: string;
  mediaDirectory: string;
  previewUrl: string;
  apiPort: number;
}

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function createServerEnvironment(options: BackendOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    JWT_SECRET: 'development-signing-key-that-is-not-a-secret',
    MEDIA_DIRECTORY: options.mediaDirectory,
    CORS_ORIGINS: JSON.stringify([options.previewUrl]),
    BCRYPT_ROUNDS: '4',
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
  ];
}
