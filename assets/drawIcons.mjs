// Draws every icon in this folder: node assets/drawIcons.mjs
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const FOLDER = fileURLToPath(new URL('.', import.meta.url));
const BLUE = '#1565C0';

/** Four tiles in a 100-unit square, glazed with quarter circles; the last carries a tick. White on clear, so it also serves as a mask. */
const TILES = `
  <mask id="glaze">
    <rect width="100" height="100" fill="#fff"/>
    <circle cx="50" cy="50" r="29" fill="none" stroke="#000" stroke-width="6"/>
    <rect x="50" y="50" width="50" height="50" fill="#fff"/>
    <path d="M64 77.5 73 86 89 67.5" fill="none" stroke="#000" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g mask="url(#glaze)" fill="#fff">
    <rect width="47" height="47" rx="7" opacity="0.8"/>
    <rect x="53" width="47" height="47" rx="7" opacity="0.8"/>
    <rect y="53" width="47" height="47" rx="7" opacity="0.8"/>
    <rect x="53" y="53" width="47" height="47" rx="7"/>
  </g>`;

// `share` is how much of the side the tiles take. Android crops the adaptive icon and the splash to a circle.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.6, ground: `<rect width="100" height="100" fill="${BLUE}"/>` },
  { name: 'favicon', size: 96, share: 0.72, ground: `<rect width="100" height="100" rx="20" fill="${BLUE}"/>` },
  { name: 'adaptive-icon', size: 1024, share: 0.42 },
  { name: 'splash', size: 1024, share: 0.6 },
  { name: 'notification-icon', size: 96, share: 0.84 },
];

for (const { name, size, share, ground = '' } of ICONS) {
  const margin = 50 * (1 - share);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground}<g transform="translate(${margin} ${margin}) scale(${share})">${TILES}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(FOLDER, `${name}.png`));
}
