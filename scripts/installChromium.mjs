// Installs a browser for the tests and benchmarks, unless there is one on the PATH or in CHROMIUM_PATH.
import { existsSync, readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { announce, run } from './lib/commands.mjs';
import { findChromium } from './lib/findProgram.js';
import { hasApt, installWithApt } from './lib/systemPackages.mjs';

// Ubuntu's package of that name only installs a snap.
const isDebian = () => hasApt() && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'));

if (!findChromium() && !existsSync(chromium.executablePath())) {
  // The fonts are Android's own, and those of the Indian scripts.
  if (isDebian()) installWithApt('chromium', 'fonts-roboto-unhinted', 'fonts-noto-core');
  else {
    announce('Downloading Chromium');
    run('npx', ['playwright', 'install', '--with-deps', 'chromium']);
  }
}
