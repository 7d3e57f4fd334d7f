import { LIGHT } from '../../utils/designTokens';
import { cssString, markup, Markup } from './markup';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 40 } as const;

const FOOT = new Markup(`font: 8pt Helvetica, Arial, sans-serif; color: ${LIGHT.muted};`);

/** Names the quotation on each page, for when the pages are parted. */
export const pageFoot = (title: string): Markup => markup`
@page {
  @bottom-left { content: ${cssString(title)}; ${FOOT} }
  @bottom-right { content: counter(page) ' / ' counter(pages); ${FOOT} }
}`;

// Tables and flex only, with no fixed widths: the phones' two web engines scale a printed page differently.
export const PAGE_STYLES = new Markup(`
@page { size: A4; margin: ${PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${LIGHT.text}; text-align: left; }
p { white-space: pre-line; overflow-wrap: anywhere; unicode-bidi: plaintext; }
h1 { font-size: 20pt; line-height: 1; letter-spacing: 1.5pt; text-transform: uppercase; color: ${LIGHT.primary}; margin-bottom: 8pt; }
h2, thead th { font-size: 7.5pt; letter-spacing: 0.6pt; text-transform: uppercase; }
h2 { color: ${LIGHT.primary}; margin-bottom: 3pt; break-after: avoid; }
table { border-collapse: collapse; }
th { text-align: left; font-weight: normal; }
.name { font-weight: bold; }
.muted { color: ${LIGHT.muted}; }
.figure { text-align: right; }
.figure, .figure p { white-space: nowrap; }

header { display: flex; justify-content: space-between; padding-bottom: 14pt; border-bottom: 1.5pt solid ${LIGHT.primary}; }
header .business { flex: 1; padding-right: 24pt; }
header .name { font-size: 15pt; line-height: 1.25; margin-bottom: 2pt; }
.logo { display: block; max-width: 130pt; max-height: 48pt; margin-bottom: 8pt; }
.facts { width: 100%; }
header .summary { max-width: 50%; }
.facts td { white-space: normal; overflow-wrap: anywhere; }
.facts th { vertical-align: top; padding-right: 12pt; white-space: nowrap; }

.parties { display: flex; margin: 14pt 0 16pt; }
.parties section { flex: 1; padding-right: 24pt; }
.parties .name { font-size: 11pt; }

.lines { width: 100%; }
.lines thead { display: table-header-group; }
.lines thead th { padding: 6pt; font-weight: bold; color: ${LIGHT.primary}; background: ${LIGHT.primaryTint}; }
.lines tr { break-inside: avoid; }
.lines td { padding: 6pt; vertical-align: top; border-bottom: 0.5pt solid ${LIGHT.divider}; }
.lines .item { width: 100%; }
.lines .figure { padding-left: 12pt; }
.lines .muted { font-size: 8.5pt; }
.photo { display: block; width: 40pt; height: 40pt; object-fit: cover; border: 0.5pt solid ${LIGHT.divider}; border-radius: 2pt; }

.sums { margin: 10pt 0 0 auto; min-width: 44%; break-inside: avoid; }
.sums th, .sums td { padding: 3pt 6pt; }
.total th, .total td { padding: 6pt; font-size: 12pt; font-weight: bold; color: ${LIGHT.primary}; background: ${LIGHT.primaryTint}; }

.terms { margin-top: 22pt; font-size: 8.5pt; }
`);
