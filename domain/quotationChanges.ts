import Big from 'big.js';
import { fieldNames, problems } from '../locales/en/validation';
import { LIMITS } from './limits';
import { lineAmount, totalsOf } from './pricing';
import { defaultValidUntil } from './quotationStatus';
import { stampsOf, withFields, type WriteContext } from './recordChanges';
import type { Business, Customer, Product, Project, Quotation, QuotationLine, QuotationParties } from './records';
import type { LineRequest, QuotationCreate, QuotationPatch } from './requests/quotationRequests';
import { RuleError } from './RuleError';
import { countTiles, DEFAULT_WASTAGE_PERCENT } from './tiles';

export interface QuotingContext extends WriteContext {
  products: { get(id: string): Product | undefined };
  today: string;
}

/** `source` is the product, or the line's own earlier copy of it. */
export function pricedLine(request: LineRequest & { id: string }, source: Product | QuotationLine, sortOrder: number): QuotationLine {
  const { name, code, widthMm, heightMm, finish, tilesPerBox, imageUrl } = source;
  const packing = { widthMm, heightMm, tilesPerBox };
  const { areaSqm = null, areaLabel = null, rate = source.rate, rateBasis = source.rateBasis } = request;
  const wastagePercent = areaSqm && (request.wastagePercent ?? DEFAULT_WASTAGE_PERCENT);
  const counted = areaSqm && wastagePercent ? countTiles({ ...packing, area: areaSqm, unit: 'sqm', wastagePercent }) : null;
  const boxes = request.boxes ?? counted?.boxes ?? 0;
  const tiles = counted?.boxes === boxes ? counted.tiles : boxes * tilesPerBox;
  const amount = lineAmount({ ...packing, boxes, rate, rateBasis });
  const copy = { productId: request.productId, name, code, finish, imageUrl, ...packing };
  return { id: request.id, ...copy, areaLabel, areaSqm, wastagePercent, boxes, tiles, rate, rateBasis, amount, sortOrder };
}

/** The request that gives this line again. It names the rate, so that a queued draft keeps its price. */
export function lineRequestOf(line: QuotationLine): LineRequest & { id: string } {
  const { id, productId, areaLabel, boxes, areaSqm, wastagePercent, rate, rateBasis } = line;
  return { id, productId, areaLabel, boxes, areaSqm, wastagePercent, rate, rateBasis };
}

const isRequestOf = (line: QuotationLine, request: LineRequest): boolean =>
  Object.entries(lineRequestOf(line)).every(([name, value]) => request[name as keyof LineRequest] === value);

/** An untouched line stays the same object, so that it is neither priced nor drawn again. */
function pricedLines(requests: LineRequest[], earlier: QuotationLine[], context: QuotingContext): QuotationLine[] {
  const earlierById = new Map(earlier.map(line => [line.id, line]));
  return requests.map((request, index) => {
    const id = request.id ?? context.newId();
    const copy = earlierById.get(id);
    if (copy?.sortOrder === index && isRequestOf(copy, request)) return copy;
    const source = copy?.productId === request.productId ? copy : context.products.get(request.productId);
    if (!source) throw new RuleError(`lines.${index}.productId`, problems.unknownProduct);
    const line = pricedLine({ ...request, id }, source, index);
    if (line.boxes > LIMITS.boxes) throw new RuleError(`lines.${index}.areaSqm`, problems.notWhole(fieldNames.boxes, 1, LIMITS.boxes));
    return line;
  });
}

export type DraftEdits = Omit<QuotationPatch, 'status' | 'decidedAt' | 'lostReason'>;

/** Edits a draft and works out every amount again. */
export function patchedDraft(draft: Quotation, patch: DraftEdits, context: QuotingContext): Quotation {
  const edited = withFields(draft, { ...patch, lines: patch.lines && pricedLines(patch.lines, draft.lines, context) });
  const amounts = edited.lines.map(line => line.amount);
  const totals = totalsOf(amounts, edited.discountPercent, edited.taxPercent);
  if ([totals.subtotal, totals.total].some(sum => new Big(sum).gte(LIMITS.amount))) {
    throw new RuleError('lines', problems.tooLarge(fieldNames.total, LIMITS.amount));
  }
  return { ...edited, ...totals };
}

type DraftDefaults = Pick<Quotation, 'hideImages' | 'hideNames' | 'discountPercent' | 'taxPercent' | 'validUntil'>;

export const draftDefaults = ({ taxPercent }: Pick<Business, 'taxPercent'>, today: string): DraftDefaults => ({
  hideImages: false,
  hideNames: false,
  discountPercent: '0',
  taxPercent,
  validUntil: defaultValidUntil(today),
});

export function newDraft(request: QuotationCreate, context: QuotingContext): Quotation {
  const empty: Quotation = {
    id: request.id,
    ...stampsOf(context),
    number: null,
    version: 1,
    parentId: null,
    customerId: request.customerId,
    projectId: null,
    status: 'draft',
    ...draftDefaults(context.business, context.today),
    ...totalsOf([], '0', '0'),
    lines: [],
    parties: null,
    createdBy: context.userId,
    sentAt: null,
    acceptedAt: null,
    rejectedAt: null,
    lostReason: null,
    firstCreatedBy: context.userId,
    firstCreatedAt: context.at,
    firstSentAt: null,
    statusBefore: null,
  };
  return patchedDraft(empty, request, context);
}

export function partiesOf(
  business: Business,
  customer: Customer,
  project: Project | null,
  salesperson: string | null = null
): QuotationParties {
  const { name, phone, address, logoUrl, terms, currency, country, taxName, taxNumber } = business;
  return {
    business: { name, phone, address, logoUrl, terms, currency, country, taxName, taxNumber },
    customer: { name: customer.name, phone: customer.phone, email: customer.email, address: customer.address },
    project: project && { name: project.name, siteAddress: project.siteAddress },
    salesperson,
  };
}
