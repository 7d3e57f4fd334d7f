// Pictures of tiles, drawn as SVG.
import sharp from 'sharp';
import { seededRandom } from '../../tests/support/seededRandom';

const SIZE = 480;

const fill = (colour: string): string => `<rect width="${SIZE}" height="${SIZE}" fill="${colour}"/>`;

/** A layer of `colour` whose opacity is Perlin noise, mapped through `opacities`. */
function noise(colour: string, frequency: string, opacities: string, seed: number, turn = 0): string {
  const id = `noise${seed}`;
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="${seed}"/>
      <feComponentTransfer><feFuncA type="table" tableValues="${opacities}"/></feComponentTransfer>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <g transform="rotate(${turn} 240 240)"><rect x="-120" y="-120" width="720" height="720" fill="${colour}" filter="url(#${id})"/></g>`;
}

// A narrow band of the noise's range traces a contour, which reads as a vein.
const VEIN = `${'0 '.repeat(22)}.1 .85 .15${' 0'.repeat(28)}`;

export const marble = (ground: string, vein: string, seed: number): string =>
  fill(ground) + noise(vein, '.006', '0 0 .06 .35', seed) + noise(vein, '.002 .006', VEIN, seed + 1, -35);

export const stone = (ground: string, speck: string, seed: number): string =>
  fill(ground) + noise(speck, '.012', '0 .1 .5', seed) + noise(speck, '.35', '0 0 .25 .9', seed + 1);

export const wood = (ground: string, grain: string, seed: number): string =>
  `${fill(ground)}${noise(grain, '.003 .09', '0 0 .6 1', seed)}
   <path d="M0 120H480M0 240H480M0 360H480M150 0V120M370 120V240M90 240V360M300 360V480" stroke="${grain}" stroke-width="3"/>`;

export function terrazzo(ground: string, chips: string[]): string {
  const random = seededRandom(7);
  const chip = (): string => {
    const reach = 4 + random.below(5) ** 2;
    const corner = (x: number, y: number): string => `${x * (3 + random.below(reach))},${y * (3 + random.below(reach))}`;
    const place = `translate(${random.below(SIZE)} ${random.below(SIZE)}) rotate(${random.below(90)})`;
    return `<polygon transform="${place}" points="${corner(-1, -1)} ${corner(1, -1)} ${corner(1, 1)} ${corner(-1, 1)}" fill="${random.pick(chips)}"/>`;
  };
  return fill(ground) + Array.from({ length: 220 }, chip).join('');
}

const repeated = (width: number, height: number, motif: string): string =>
  `<pattern id="motif" width="${width}" height="${height}" patternUnits="userSpaceOnUse">${motif}</pattern>${fill('url(#motif)')}`;

export function floral(ground: string, petal: string, accent: string): string {
  const quarter = (turn: number): string => `<g transform="rotate(${turn} 120 120)">
      <path d="M120 120Q76 66 120 12Q164 66 120 120" fill="${petal}"/><path d="M104 104Q58 100 56 56Q100 58 104 104" fill="${accent}"/>
      <circle r="40" fill="none" stroke="${petal}" stroke-width="14"/><circle r="18" fill="${accent}"/></g>`;
  return fill(ground) + repeated(240, 240, `${[0, 90, 180, 270].map(quarter).join('')}<circle cx="120" cy="120" r="14" fill="${ground}"/>`);
}

export const brick = (glaze: string, grout: string): string =>
  fill(glaze) +
  noise('#fff', '.01', '0 0 .5', 3) +
  repeated(240, 160, `<path d="M0 0H240M0 80H240M0 160H240M60 0V80M180 80V160" stroke="${grout}" stroke-width="6"/>`);

export const MONOGRAM = `${fill('#7A2E1D')}<path d="M240 70l80 80-80 80-80-80zM240 250l80 80-80 80-80-80z" fill="#FFF6E8"/>
  <path d="M150 160l80 80-80 80-80-80zM330 160l80 80-80 80-80-80z" fill="#E2A93B"/>`;

export const asPng = (drawing: string): Promise<Buffer> =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${drawing}</svg>`))
    .png()
    .toBuffer();
