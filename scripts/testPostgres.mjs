// Runs the server's tests on a throw-away PostgreSQL. Extra arguments go to Jest, in place of the default folders.
import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { announce, fail, ROOT, run } from './lib/commands.mjs';
import { findProgram } from './lib/findProgram.js';
import { hasApt, installWithApt } from './lib/systemPackages.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  const initdb = findProgram('initdb') ?? versions.map(version => join(DEBIAN_HOME, version, 'bin/initdb')).find(existsSync);
  return initdb && dirname(realpathSync(initdb));
}

function freePort() {
  return new Promise(resolve => {
    const probe = createServer().listen(0, '127.0.0.1', () => {
      const { port } = probe.address();
      probe.close(() => resolve(port));
    });
  });
}

if (!findPrograms() && hasApt()) installWithApt('postgresql');
const programs = findPrograms() ?? fail('Install PostgreSQL, and put the folder of its initdb on the PATH.');

const folder = mkdtempSync(join(tmpdir(), 'tile-sales-postgres-'));
// PostgreSQL refuses to run as root.
const idOfNobody = flag => Number(execFileSync('id', [flag, 'nobody']));
const user = process.getuid() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : {};
if (user.uid) chownSync(folder, user.uid, user.gid);
const asOwner = { ...user, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] };

process.on('exit', () => {
  spawnSync(join(programs, 'pg_ctl'), ['-D', folder, '-m', 'immediate', 'stop'], asOwner);
  rmSync(folder, { recursive: true, force: true });
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

announce('Starting a throw-away PostgreSQL');
const port = await freePort();
const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=200 -c fsync=off`;
run(join(programs, 'initdb'), ['-D', folder, '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'], asOwner);
run(join(programs, 'pg_ctl'), ['-D', folder, '-l', join(folder, 'log'), '-o', options, '-w', 'start'], asOwner);

const chosen = process.argv.slice(2);
const jest = [join(ROOT, 'node_modules/jest/bin/jest.js'), ...(chosen.length ? chosen : ['tests/api/', 'tests/operations/'])];
run(process.execPath, jest, { env: { ...process.env, TEST_DATABASE_URL: `postgres://tester@127.0.0.1:${port}/postgres` } });
