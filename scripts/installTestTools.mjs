// The browser tests need Chromium, and the PDF tests read their files back with Poppler.
import { existsSync, readFileSync } from 'node:fs';
import { announce, fail, run } from './lib/commands.mjs';
import { findChromium, findProgram } from './lib/findProgram.js';
import { hasApt, installWithApt } from './lib/systemPackages.mjs';

// Ubuntu's package of that name only installs a snap.
const isDebian = () => hasApt() && /^ID=debian$/m.test(readFileSync('/etc/os-release', 'utf8'));

const { chromium } = await import('@playwright/test');
if (!findChromium() && !existsSync(chromium.executablePath())) {
  if (isDebian()) installWithApt('chromium', 'fonts-noto-core');
  else {
    announce('Downloading Chromium');
    run('npx', ['playwright', 'install', '--with-deps', 'chromium']);
  }
}

if (!findProgram('pdftotext', 'pdftotext.exe')) {
  if (hasApt()) installWithApt('poppler-utils');
  else if (findProgram('brew')) run('brew', ['install', 'poppler']);
  else fail('The PDF tests need pdftotext and pdfimages. Install Poppler, then run the tests again.');
}
