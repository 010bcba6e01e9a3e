// Runs every generator, and fails if that changes the OpenAPI file, the API types or a migration.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/api/schema.generated.ts',
  'src/database/migrations/bundle.json',
];

const previousTexts = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run generate:api && npm run generate:migration', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousTexts[index],
);

if (stalePaths.length > 0) {
  console.error(`These files were out of date and have been regenerated: ${stalePaths.join(', ')}`);
  process.exit(1);
}
