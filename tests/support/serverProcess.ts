// The built server as a child process, the way a shop runs it. Works under any test runner.
import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');

const built = new Set<string>();

export function buildStale(...targets: ('server' | 'web')[]): void {
  const unchecked = targets.filter(target => !built.has(target));
  if (unchecked.length) execFileSync(process.execPath, [join(ROOT, 'scripts/build.mjs'), ...unchecked], { stdio: 'inherit' });
  for (const target of unchecked) built.add(target);
}

export interface ServerOptions {
  /** Settings such as DATABASE_URL. A DATA_DIR given here is left in place at the end. */
  env?: Record<string, string>;
  /** The program and its first arguments, in place of this checkout's build. */
  command?: [string, ...string[]];
}

export class ServerProcess {
  url = '';
  /** Everything printed so far, over all restarts. */
  output = '';
  readonly dataDir: string;
  private child?: ChildProcess;

  constructor(private readonly options: ServerOptions = {}) {
    if (!options.command) buildStale('server');
    this.dataDir = options.env?.DATA_DIR ?? mkdtempSync(join(tmpdir(), 'tile-sales-'));
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Takes a free port the first time, and the same one after that. */
  async start(): Promise<this> {
    if (this.isRunning()) return this;
    const [program, args, env] = this.invocation(['serve']);
    const child = (this.child = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'pipe'] }));
    const printedBefore = this.output.length;
    for (const stream of [child.stdout, child.stderr]) stream.on('data', chunk => (this.output += chunk));
    this.url = await new Promise<string>((resolve, reject) => {
      child.stdout.on('data', function watchForAddress(this: NodeJS.ReadableStream, chunk) {
        const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
        if (!address) return;
        this.off('data', watchForAddress);
        resolve(address[0]);
      });
      child.once('error', reject);
      child.once('close', () => reject(new Error(`The server stopped while starting:\n${this.output.slice(printedBefore)}`)));
    });
    return this;
  }

  /** Resolves with the exit code, or null when the signal ended it. */
  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (this.child && this.isRunning()) await Promise.all([once(this.child, 'close'), this.child.kill(signal)]);
    return this.child?.exitCode ?? null;
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Runs a `tile-sales` command on this server's data, and resolves with what it printed. */
  async cli(...words: string[]): Promise<string> {
    const [program, args, env] = this.invocation(words);
    return (await promisify(execFile)(program, args, { env })).stdout.trim();
  }

  async dispose(): Promise<void> {
    // Nothing waits until the end, so that this also works while the calling process exits.
    const stopped = this.stop('SIGKILL');
    if (!this.options.env?.DATA_DIR) rmSync(this.dataDir, { recursive: true, force: true, maxRetries: 5 });
    await stopped;
  }

  private isRunning(): boolean {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  private invocation(words: string[]): [string, string[], NodeJS.ProcessEnv] {
    const [program, ...args] = this.options.command ?? [process.execPath, join(ROOT, 'dist/server/main.js')];
    // A developer's own settings must never point a test at real data.
    const { DATABASE_URL: _database, PUBLIC_URL: _address, ...inherited } = process.env;
    const port = this.url ? new URL(this.url).port : '0';
    return [program, [...args, ...words], { ...inherited, HOST: '127.0.0.1', PORT: port, DATA_DIR: this.dataDir, ...this.options.env }];
  }
}

export const startServerProcess = (options?: ServerOptions): Promise<ServerProcess> => new ServerProcess(options).start();
