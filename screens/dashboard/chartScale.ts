export const SECTIONS = 4;

const ROUND_STEPS = [1, 2, 2.5, 5];

/** The smallest round distance between grid lines that lets `highest` fit. */
export function gridStep(highest: number): number {
  const needed = Math.max(highest / SECTIONS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(needed));
  return magnitude * (ROUND_STEPS.find(step => step * magnitude >= needed) ?? 10);
}

const SHORT_FORMS = {
  indian: [
    [1e7, 'Cr'],
    [1e5, 'L'],
    [1e3, 'K'],
  ],
  western: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
} as const;

/** 2.5L in India and 250K elsewhere. Written out, because the phones’ Intl does not promise compact notation. */
export function shortNumber(value: number, country: string): string {
  const [size, suffix] = SHORT_FORMS[country === 'IN' ? 'indian' : 'western'].find(([least]) => value >= least) ?? [1, ''];
  return `${value / size}${suffix}`;
}
