// npm run demo: serves the sample showroom on loopback. Changes are kept until the next day, when it starts afresh.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'date-fns';
import { ROOT, ServerProcess } from '../../tests/support/serverProcess';
import { DEMO_STAFF, seedDemo } from './seedDemo';

// Never DATA_DIR: this folder gets deleted.
const DEMO_DIR = join(ROOT, 'demo-data');

async function main(): Promise<void> {
  const marker = join(DEMO_DIR, `made-on-${format(new Date(), 'yyyy-MM-dd')}`);
  if (!existsSync(marker)) {
    console.log('\n▸ Making the sample showroom');
    rmSync(DEMO_DIR, { recursive: true, force: true });
    await seedDemo(DEMO_DIR, Intl.DateTimeFormat().resolvedOptions().timeZone);
    writeFileSync(marker, '');
  }

  const server = new ServerProcess({ env: { DATA_DIR: DEMO_DIR, PORT: process.env.PORT ?? '3000' } });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
  await server.start();

  console.log(`\nThe sample showroom is at ${server.url}/app/\n`);
  for (const { name, role, email, password } of Object.values(DEMO_STAFF)) {
    console.log(`  ${`${name} (${role})`.padEnd(22)}e-mail ${email}   password ${password}`);
  }
  console.log('\nChanges last until tomorrow. Delete demo-data/ to start afresh sooner. Ctrl+C stops the server.');
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
