// A Date that runs ahead of the real one. Preloaded into a server, it takes the distance from the file CLOCK_SHIFT_FILE.
const { readFileSync } = require('node:fs');

function shiftedDate(RealDate, shiftMs) {
  const now = () => RealDate.now() + shiftMs();
  return new Proxy(RealDate, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length ? args : [now()], newTarget),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}

const file = process.env.CLOCK_SHIFT_FILE;
if (file) globalThis.Date = shiftedDate(Date, () => Number(readFileSync(file, 'utf8')));

module.exports = { shiftedDate };
