// Bundles the app for Android and iOS, which catches imports that only the browser accepts. Needs no native SDK.
import { announce, EXPO_ENV, run } from './lib/commands.mjs';
import { installPackages } from './lib/packages.mjs';

installPackages();
announce('Bundling for Android and iOS');
// The Hermes compiler ships for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
run('npx', ['expo', 'export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/phone', '--max-workers', '2', ...bytecode], {
  env: EXPO_ENV,
});
