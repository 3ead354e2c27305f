/** Runs commands from the project's root, the same way on every system. */
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function succeeds(command, env = {}) {
  const options = { cwd: ROOT, shell: true, stdio: 'inherit', env: { ...process.env, ...QUIET_EXPO, ...env } };
  return spawnSync(command, options).status === 0;
}

function run(command, env) {
  if (!succeeds(command, env)) process.exit(1);
}

module.exports = { ROOT, run, succeeds };
