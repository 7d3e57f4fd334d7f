// The scripts that prepare a fresh clone use only Node's own modules: nothing is installed yet when they start.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Progress goes to stderr, so that `npm run -s cli` prints only its answer. */
export const announce = text => console.error(`\n▸ ${text}`);

export function fail(reason) {
  console.error(`\n${reason}`);
  process.exit(1);
}

/** Runs a command in the project's root, and ends this script if it fails. */
export function run(command, args, options = {}) {
  const shell = process.platform === 'win32' && /^np[mx]$/.test(command);
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: ['inherit', 2, 2], shell, ...options });
  if (status !== 0) fail(`Failed: ${command} ${args.join(' ')}${error ? ` (${error.message})` : ''}`);
}

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
