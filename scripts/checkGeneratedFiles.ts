// Fails when regenerating has changed a file, which means that the committed copy was stale.
import { execFileSync } from 'node:child_process';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/types/api.generated.ts',
  'src/database/migrations',
];

const changedFiles = execFileSync('git', ['status', '--porcelain', '--', ...GENERATED_PATHS], {
  encoding: 'utf8',
});
if (changedFiles) {
  console.error(`These generated files differ from the committed ones:\n${changedFiles}`);
  process.exit(1);
}
