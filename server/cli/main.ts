import { readSettings, type ServerSettings } from '../settings';
import { afterRestore, backUp, restore } from './backupCommands';
import { printOwnerInvite, printResetLink } from './linkCommands';
import { serve } from './serve';

interface Command {
  name: string;
  argument?: string;
  summary: string;
  run: (settings: ServerSettings, argument: string) => Promise<void>;
}

const COMMANDS: Command[] = [
  { name: 'serve', summary: 'Run the API and the web app', run: serve },
  { name: 'invite-owner', argument: 'EMAIL', summary: 'Print a link that sets up a new business', run: printOwnerInvite },
  { name: 'reset-password', argument: 'EMAIL', summary: 'Print a link that sets a new password', run: printResetLink },
  { name: 'backup', argument: 'FILE', summary: 'Copy all data to a new file, even while serving', run: backUp },
  { name: 'restore', argument: 'FILE', summary: 'Replace all data with a backup, while not serving', run: restore },
  { name: 'after-restore', summary: 'Make data restored by another tool safe to serve', run: afterRestore },
];

const USAGE = [
  'Usage: tile-sales COMMAND\n',
  ...COMMANDS.map(({ name, argument = '', summary }) => `  ${`${name} ${argument}`.padEnd(22)}${summary}`),
  '\nSettings come from the environment: PORT, HOST, DATA_DIR, DATABASE_URL, DATABASE_TIMEOUT, PUBLIC_URL, TRUST_PROXY, LOG_LEVEL.',
].join('\n');

async function main(words: string[]): Promise<void> {
  const [name, ...given] = words;
  if (name === 'help' || words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  const command = COMMANDS.find(candidate => candidate.name === name);
  if (!command || given.length !== (command.argument ? 1 : 0)) throw new Error(USAGE);
  await command.run(readSettings(process.env), given[0] ?? '');
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code but no message.
  console.error(error.message || error.code);
  process.exitCode = 1;
});
