import { smallCopyOf } from '../../utils/images';
import type { QuotationDocument } from '../../utils/quotationDocument';
import { preparePdf } from './pdfOutput';
import { quotationHtml } from './quotationHtml';

/** Embeds the images that the document shows and makes its PDF. Resolves with the function that shares it. */
export async function prepareQuotationPdf(
  document: QuotationDocument,
  imageData: (url: string) => Promise<string>
): Promise<() => Promise<void>> {
  const urls = new Set([document.logoUrl, ...document.lines.map(line => line.imageUrl)].filter(url => url !== null));
  const images = await Promise.all([...urls].map(async url => [url, await imageData(smallCopyOf(url))] as const));
  // A quotation prefix may hold characters that a file name cannot.
  return preparePdf(quotationHtml(document, new Map(images)), document.title.replace(/\W+/g, '-'));
}
