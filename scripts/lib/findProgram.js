const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** The first of `names` that is on the PATH, in full. */
function findProgram(...names) {
  const folders = (process.env.PATH ?? '').split(delimiter).filter(Boolean);
  return names.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
}

/** Undefined leaves the choice to Playwright, which uses the browser that it downloaded. */
const findChromium = () => process.env.CHROMIUM_PATH || findProgram('chromium', 'chromium-browser', 'google-chrome');

module.exports = { findProgram, findChromium };
