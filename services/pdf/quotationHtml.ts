import { i18next } from '../../locales/i18n';
import type { DocumentLine, DocumentParty, QuotationDocument } from '../../utils/quotationDocument';
import type { LabelledValue } from '../../utils/quotationLabels';
import { markup, type Markup } from './markup';
import { PAGE_STYLES, pageFoot } from './pageLayout';

/** A data: URI for each image address. The page may load nothing else. */
export type EmbeddedImages = ReadonlyMap<string, string>;

const t = i18next.getFixedT(null, 'quotations', 'document');

const detailsOf = (details: string[]): Markup[] => details.map(detail => markup`<p class="muted">${detail}</p>`);

const partyOf = ({ name, details }: DocumentParty): Markup => markup`<p class="name">${name}</p>${detailsOf(details)}`;

const rowsOf = (rows: LabelledValue[]): Markup[] =>
  rows.map(({ label, value }) => markup`<tr><th class="muted">${label}</th><td class="figure">${value}</td></tr>`);

function imageOf(url: string | null, className: string, images: EmbeddedImages): Markup | null {
  const data = url && images.get(url);
  return data ? markup`<img class="${className}" src="${data}" alt="">` : null;
}

const lineOf = (line: DocumentLine, hasPhotos: boolean, images: EmbeddedImages): Markup => markup`
  <tr>
    <td>${line.position}</td>
    ${hasPhotos && markup`<td>${imageOf(line.imageUrl, 'photo', images)}</td>`}
    <td class="item">${partyOf({ name: line.title, details: line.details })}</td>
    <td class="figure"><p>${line.boxes}</p><p class="muted">${line.contents}</p></td>
    <td class="figure"><p>${line.rate}</p><p class="muted">${line.rateBasis}</p></td>
    <td class="figure name">${line.amount}</td>
  </tr>`;

export const quotationHtml = (document: QuotationDocument, images: EmbeddedImages): string =>
  markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>${document.title}</title>
  <style>${PAGE_STYLES}${pageFoot(document.title)}</style>
</head>
<body>
  <header>
    <div class="business">${imageOf(document.logoUrl, 'logo', images)}${partyOf(document.business)}</div>
    <div class="summary"><h1 class="figure">${t('heading')}</h1><table class="facts">${rowsOf(document.facts)}</table></div>
  </header>
  <div class="parties">
    <section><h2>${t('customer')}</h2>${partyOf(document.customer)}</section>
    ${document.project && markup`<section><h2>${t('project')}</h2>${partyOf(document.project)}</section>`}
  </div>
  <table class="lines">
    <thead>
      <tr>
        <th>${t('position')}</th>
        ${document.hasPhotos && markup`<th>${t('photo')}</th>`}
        <th>${t('item')}</th>
        <th class="figure">${t('quantity')}</th>
        <th class="figure">${t('rate')}</th>
        <th class="figure">${t('amount')}</th>
      </tr>
    </thead>
    <tbody>${document.lines.map(line => lineOf(line, document.hasPhotos, images))}</tbody>
  </table>
  <table class="sums">
    ${rowsOf(document.sums)}
    <tr class="total"><th>${t('total')}</th><td class="figure">${document.total}</td></tr>
  </table>
  ${!!document.terms && markup`<section class="terms"><h2>${t('terms')}</h2><p class="muted">${document.terms}</p></section>`}
</body>
</html>`.source;
