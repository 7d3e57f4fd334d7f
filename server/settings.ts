import { resolve } from 'node:path';
import { z } from 'zod';

const PORT_PROBLEM = 'must be a whole number from 0 to 65535';
const TIMEOUT_PROBLEM = 'must be a number of seconds from 0.1 to 3600';
const PROXY = /^(loopback|linklocal|uniquelocal|[\da-f]*[.:][\da-f.:]+(\/[1-9]\d{0,2})?)$/i;

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_PROBLEM).int(PORT_PROBLEM).min(0, PORT_PROBLEM).max(65_535, PORT_PROBLEM).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_TIMEOUT: z.coerce.number(TIMEOUT_PROBLEM).min(0.1, TIMEOUT_PROBLEM).max(3_600, TIMEOUT_PROBLEM).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an address such as https://sales.example.com' }).optional(),
  // The bundle is dist/server/main.js, and the web build is dist/web.
  WEB_DIR: z.string().default(resolve(__dirname, '../web')),
  // Never "everyone": any client could then claim a new address for each password that it guesses.
  TRUST_PROXY: z
    .string()
    .transform(list => list.split(',').map(proxy => proxy.trim()))
    .refine(proxies => proxies.every(proxy => PROXY.test(proxy)), 'must list the proxy’s addresses, such as loopback or 10.0.0.0/8')
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info').default('warn'),
});

export interface ServerSettings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  databaseTimeoutMs: number;
  publicUrl?: string;
  webDir: string;
  trustedProxies?: string[];
  logLevel: string;
}

/** An empty variable counts as unset. */
export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (error) throw new Error(error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    databaseTimeoutMs: Math.round(data.DATABASE_TIMEOUT * 1_000),
    publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ''),
    webDir: resolve(data.WEB_DIR),
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
