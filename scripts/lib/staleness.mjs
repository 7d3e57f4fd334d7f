import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './commands.mjs';

function filesUnder(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (stats?.isDirectory()) return readdirSync(join(ROOT, path)).flatMap(name => filesUnder(`${path}/${name}`));
  return stats && !/\.test\.tsx?$/.test(path) ? [path] : [];
}

// By content: a checkout or a copy changes file times without changing the build.
function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).sort()) hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}

/** Calls `build` unless `output` exists and was made from the inputs as they are now. */
export async function buildIfStale(name, { inputs, output, build }) {
  const stampFile = join(ROOT, 'dist', `${name}.stamp`);
  const stamp = fingerprint(inputs);
  if (existsSync(join(ROOT, output)) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  mkdirSync(dirname(stampFile), { recursive: true });
  await build();
  writeFileSync(stampFile, stamp);
}
