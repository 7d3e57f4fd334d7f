// Getting to a quotation, sharing it, and reading the PDF back.
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import type { Product } from '../../../domain/records';
import type { ApiUser } from '../../support/ApiUser';
import { openTab } from './device';

export interface PrintedPdf {
  /** The page that the PDF was made from. */
  html: string;
  title: string;
  pages: string[];
  text: string;
  imageCount: number;
  /** In points. */
  size: number[];
}

export const button = (within: Page | Locator, name: string | RegExp): Locator => within.getByRole('button', { name, exact: true });

/** Leaves out the screens underneath and those of other tabs. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden=true] *)'));

export async function addPicturedProduct(owner: ApiUser, fields = {}): Promise<Product> {
  const picture = await sharp({ create: { width: 600, height: 600, channels: 3, background: '#c9b79c' } })
    .png()
    .toBuffer();
  return owner.addProduct({ imageUrl: await owner.uploadImage(picture), ...fields });
}

export async function openQuotation(page: Page, reference = 'Q-0001'): Promise<void> {
  await openTab(page, 'Quotations');
  await button(page, new RegExp(`^${reference} (?!v\\d)`)).click();
  await expect(page.getByRole('heading', { name: reference, exact: true })).toBeVisible();
}

/** Taps the share button, and resolves with the page that the app hands to the browser's print dialog. */
export async function shareHtml(page: Page): Promise<string> {
  await page.evaluate(() => {
    window.printedHtml = undefined;
    const intercept = ({ target }) => {
      if (target instanceof HTMLIFrameElement) target.contentWindow.print = () => (window.printedHtml = target.srcdoc);
    };
    document.addEventListener('load', intercept, true);
  });
  await button(page, /^Share (PDF|again)$/).click();
  return (await page.waitForFunction(() => window.printedHtml)).jsonValue();
}

export const sharePdf = async (page: Page): Promise<PrintedPdf> => printPdf(page, await shareHtml(page));

export async function printPdf(page: Page, html: string): Promise<PrintedPdf> {
  const sheet = await page.context().browser().newPage();
  await sheet.setContent(html);
  const bytes = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();

  const { extractText, getDocumentProxy, getMeta } = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = (await extractText(pdf)).text.map(text => text.replace(/\s+/g, ' '));
  return {
    html,
    title: (await getMeta(pdf)).info.Title,
    pages,
    text: pages.join(' '),
    imageCount: bytes.toString('latin1').split('/Subtype /Image').length - 1,
    size: (await pdf.getPage(1)).view.slice(2).map(Math.round),
  };
}

export const declineFollowUp = (page: Page): Promise<void> =>
  button(page.getByRole('dialog', { name: 'Follow up on this quotation?' }), 'Close').click();
