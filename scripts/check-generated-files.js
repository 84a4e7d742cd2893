// Fails if regenerating the OpenAPI file, the API client or the migrations changes them.
const { execSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

function readApiFiles() {
  const clientPaths = readdirSync('src/services/api/generated', {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return ['server/openapi.json', ...clientPaths.sort()]
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join();
}

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const apiFilesBefore = readApiFiles();
execSync('npm run --silent generate:api', { stdio: ['ignore', 'inherit', 'inherit'] });
if (readApiFiles() !== apiFilesBefore) {
  exitWithError('server/openapi.json or the API client was stale, and has been regenerated.');
}

// drizzle-kit also exits with 0, and writes nothing, when a rename needs an answer.
const migrationOutput = execSync('npm run --silent db:generate', {
  cwd: 'server',
  encoding: 'utf8',
});
if (!migrationOutput.includes('No schema changes')) {
  exitWithError('The migrations do not match the tables. Run `npm run db:generate` in server/.');
}
