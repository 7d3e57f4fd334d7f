import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');
const MISSING = [
  '[2, 1].toSorted();',
  'Object.groupBy([1], String);',
  'Map.groupBy([1], String);',
  'Array.fromAsync([1]);',
  'new Map().values().map(String);',
  "'a'.matchAll(/a/g).toArray();",
  'Iterator.from([1]);',
  "new Intl.ListFormat('en');",
  "Intl.supportedValuesOf('timeZone');",
];
const PRESENT = ['Object.values({}).map(String);', '[...new Map().values()].map(String);', "new Intl.NumberFormat('en');"];

function refusedIn(file: string): string[] {
  const lines = [...MISSING, ...PRESENT];
  const command = [join(ROOT, 'node_modules/eslint/bin/eslint.js'), '--stdin', '--stdin-filename', file, '--format', 'json'];
  const [{ messages }] = JSON.parse(spawnSync(process.execPath, command, { cwd: ROOT, input: lines.join('\n'), encoding: 'utf8' }).stdout);
  return messages.filter(({ message }) => message.startsWith('Hermes')).map(({ line }) => lines[line - 1]);
}

test('lint refuses what Hermes lacks in code that a phone runs, and allows it on the server', () => {
  expect(refusedIn('domain/example.ts')).toEqual(MISSING);
  expect(refusedIn('server/example.ts')).toEqual([]);
});
