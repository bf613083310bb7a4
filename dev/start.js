/** Prepares the database, then runs the API, the worker and Metro until one of them exits. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { concurrently } = require('concurrently');

const { apiPort, bindAddress, localApiUrl, metroPort, previewUrl } = require('./addresses');

const rootDirectory = path.join(__dirname, '..');
const serverDirectory = path.join(rootDirectory, 'server');

process.env.PUBLIC_BASE_URL ??= process.env.API_BASE_URL ?? localApiUrl;
process.env.API_BASE_URL ??= process.env.PUBLIC_BASE_URL;

const preparation = spawnSync(
  'poetry',
  ['run', 'python', '-m', 'dev.prepare', ...process.argv.slice(2)],
  { cwd: serverDirectory, stdio: 'inherit' },
);
if (preparation.error) {
  console.error(`Poetry could not be started (${preparation.error.code}). See README.md.`);
}
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`API:         ${process.env.API_BASE_URL}`);
console.log(`Share links: ${process.env.PUBLIC_BASE_URL}/s/<code>`);
console.log(`Metro:       ${bindAddress}:${metroPort} (npm run android, npm run ios)`);
console.log(`Preview:     ${previewUrl}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: serverDirectory,
      command: `poetry run uvicorn dev.api:app --host ${bindAddress} --port ${apiPort} --reload --timeout-graceful-shutdown 1`,
    },
    {
      name: 'worker',
      cwd: serverDirectory,
      command: 'poetry run celery --quiet --app dev.worker worker --beat --concurrency 1',
    },
    {
      name: 'metro',
      cwd: rootDirectory,
      command: `react-native start --config dev/metro.config.js --host ${bindAddress} --port ${metroPort} --no-interactive`,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name', prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
