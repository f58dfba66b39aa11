// Runs a command in the server's virtual environment, with DATABASE_URL defaulted for development.
import { spawnSync } from 'node:child_process';
import { DATABASE_URL } from './services/database';
import { checkServerPrerequisites } from './services/prerequisites';

void checkServerPrerequisites().then(() => {
  const { status } = spawnSync('poetry', ['run', ...process.argv.slice(2)], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL },
  });
  process.exit(status ?? 1);
});
