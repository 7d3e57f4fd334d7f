// npm runs this after installing in a checkout, and also when another project installs this one from a git URL.
import { realpathSync } from 'node:fs';
import { ROOT, run } from './lib/commands.mjs';

const isCheckout = realpathSync(process.env.npm_config_local_prefix ?? ROOT) === realpathSync(ROOT);

if (isCheckout) run('npx', ['husky']);
else run(process.execPath, ['scripts/build.mjs']);
