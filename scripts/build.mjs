// Installs what is missing and builds what is stale. Usage: node scripts/build.mjs [server] [web]
// The npm scripts that follow it read `exec X || X`: Debian's sh passes a SIGTERM on only after `exec`, which Windows lacks.
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { announce, EXPO_ENV, fail, ROOT, run } from './lib/commands.mjs';
import { installPackages } from './lib/packages.mjs';
import { buildIfStale } from './lib/staleness.mjs';

const SHARED_INPUTS = ['domain', 'locales', 'package-lock.json', 'tsconfig.json', 'scripts/build.mjs'];
const APP_FOLDERS = [
  'assets',
  'components',
  'contexts',
  'hooks',
  'navigation',
  'public',
  'repositories',
  'screens',
  'services',
  'stores',
  'utils',
];
const APP_FILES = ['App.tsx', 'index.ts', 'app.config.ts', 'babel.config.js', 'metro.config.js'];

// Each build is moved into place whole, so that a running server or a parallel test never reads half of one.
const staging = name => join(ROOT, 'dist', `${name}.${process.pid}`);

async function buildServer() {
  announce('Building the server');
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/cli/main.ts'],
    outfile: staging('server'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
  }).catch(() => fail('The server did not build.'));
  mkdirSync(join(ROOT, 'dist/server'), { recursive: true });
  renameSync(staging('server'), join(ROOT, 'dist/server/main.js'));
}

function buildWeb() {
  announce('Building the web app. The first build takes a minute or two.');
  const workers = String(Math.min(2, availableParallelism()));
  const env = { ...EXPO_ENV, NODE_ENV: 'production' };
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', staging('web'), '--max-workers', workers], { env });
  rmSync(join(ROOT, 'dist/web'), { recursive: true, force: true });
  renameSync(staging('web'), join(ROOT, 'dist/web'));
}

const TARGETS = {
  server: { inputs: ['server', 'package.json', ...SHARED_INPUTS], output: 'dist/server/main.js', build: buildServer },
  web: { inputs: [...APP_FOLDERS, ...APP_FILES, ...SHARED_INPUTS], output: 'dist/web/index.html', build: buildWeb },
};

const asked = process.argv.slice(2);
installPackages();
for (const name of asked.length ? asked : Object.keys(TARGETS)) {
  await buildIfStale(name, TARGETS[name] ?? fail(`There is no build named "${name}". Choose server or web.`));
}
