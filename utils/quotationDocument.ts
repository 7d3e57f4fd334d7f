// A quotation as its recipient reads it. The preview and the PDF draw only this, and what is hidden never enters it.
import { printedQuantity } from '../domain/pricing';
import { partiesOf } from '../domain/quotationChanges';
import type { Business, Customer, Project, Quotation, QuotationLine } from '../domain/records';
import { fieldNames } from '../locales/en/validation';
import { i18next } from '../locales/i18n';
import { joinWithDots, showAmount, showDate, showTileSize } from './displayFormats';
import { showArea } from './measurement';
import { quotationReference, showBoxes, sumRows, type LabelledValue } from './quotationLabels';

export type Visibility = Pick<Quotation, 'hideImages' | 'hideNames'>;

export type MoneyFormat = Pick<Business, 'currency' | 'country'>;

export interface DocumentParty {
  name: string;
  details: string[];
}

export interface DocumentLine {
  position: number;
  title: string;
  details: string[];
  imageUrl: string | null;
  boxes: string;
  /** What the boxes hold: the area that is billed, or else the tiles. */
  contents: string;
  rate: string;
  rateBasis: string;
  amount: string;
}

/** All but the lines. */
export interface DocumentSummary {
  title: string;
  facts: LabelledValue[];
  logoUrl: string | null;
  business: DocumentParty;
  customer: DocumentParty;
  project: DocumentParty | null;
  sums: LabelledValue[];
  total: string;
  terms: string;
}

export interface QuotationDocument extends DocumentSummary {
  hasPhotos: boolean;
  lines: DocumentLine[];
}

/** Today's records. A quotation that has been shared uses its frozen copy of them instead. */
export interface DocumentSources {
  business: Business;
  customer: Customer;
  project: Project | null;
  /** The name of whoever made the first version. */
  salesperson: string | null;
  today: string;
}

const t = i18next.getFixedT(null, 'quotations', 'document');

const present = (...texts: (string | false | null)[]): string[] => texts.filter((text): text is string => !!text);

/** A shared quotation keeps the currency and the digit grouping that it was sent with. */
export const moneyFormatOf = ({ parties }: Quotation, business: Business): MoneyFormat => parties?.business ?? business;

function lineWording(line: QuotationLine, position: number, hideNames: boolean): Pick<DocumentLine, 'title' | 'details'> {
  const size = showTileSize(line);
  const place = joinWithDots(line.areaLabel, line.areaSqm && `${showArea(line.areaSqm, 'sqft')} (${showArea(line.areaSqm, 'sqm')})`);
  if (hideNames) return { title: t('hiddenName', { position, tile: present(size, line.finish).join(' ') }), details: present(place) };
  return { title: line.name, details: present(joinWithDots(line.code, t('size', { size }), line.finish), place) };
}

export function documentLine(line: QuotationLine, visibility: Visibility, money: MoneyFormat): DocumentLine {
  const position = line.sortOrder + 1;
  const unit = i18next.t(`unit.${line.rateBasis}`);
  return {
    position,
    ...lineWording(line, position, visibility.hideNames),
    imageUrl: visibility.hideImages ? null : line.imageUrl,
    boxes: showBoxes(line.boxes),
    contents: line.rateBasis === 'box' ? t('perBox', { count: line.tilesPerBox }) : `${printedQuantity(line)} ${unit}`,
    rate: showAmount(line.rate, money),
    rateBasis: t('per', { unit }),
    amount: showAmount(line.amount, money),
  };
}

export function documentSummary(quotation: Quotation, sources: DocumentSources): DocumentSummary {
  const { business, customer, project, salesperson } =
    quotation.parties ?? partiesOf(sources.business, sources.customer, sources.project, sources.salesperson);
  const show = (amount: string): string => showAmount(amount, business);
  const taxNumber = business.taxNumber && t('taxNumber', { taxName: business.taxName ?? fieldNames.tax, number: business.taxNumber });
  return {
    title: `${t('heading')} ${quotationReference(quotation)}`,
    facts: [
      { label: t('number'), value: quotation.number ?? t('numberPending') },
      { label: t('version'), value: String(quotation.version) },
      { label: t('date'), value: showDate(quotation.sentAt ?? sources.today) },
      { label: t('validUntil'), value: showDate(quotation.validUntil) },
      ...(salesperson ? [{ label: t('salesperson'), value: salesperson }] : []),
    ],
    logoUrl: business.logoUrl,
    business: { name: business.name, details: present(business.address, business.phone, taxNumber) },
    customer: { name: customer.name, details: present(customer.address, customer.phone, customer.email) },
    project: project && { name: project.name, details: present(project.siteAddress) },
    sums: sumRows(quotation, business.taxName, show),
    total: show(quotation.total),
    terms: business.terms,
  };
}

export function quotationDocument(quotation: Quotation, visibility: Visibility, sources: DocumentSources): QuotationDocument {
  const money = moneyFormatOf(quotation, sources.business);
  const lines = quotation.lines.map(line => documentLine(line, visibility, money));
  return { ...documentSummary(quotation, sources), hasPhotos: lines.some(line => line.imageUrl), lines };
}
