// Runs an Alembic command against a temporary database that is migrated to the latest revision.
import { dropDatabase, prepareDatabase, runServerCommand } from './services/database';
import { checkServerPrerequisites } from './services/prerequisites';

async function runAlembic(commandArguments: string[]): Promise<void> {
  await checkServerPrerequisites();
  const databaseName = `shiftproof_alembic_${process.pid}`;
  try {
    runServerCommand(['alembic', ...commandArguments], await prepareDatabase(databaseName));
  } finally {
    await dropDatabase(databaseName);
  }
}

void runAlembic(process.argv.slice(2));
