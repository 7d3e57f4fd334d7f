import { partiesOf } from '../../domain/quotationChanges';
import { business, quoting, sampleDraft, sampleProduct, sources } from '../../tests/support/sampleQuotation';
import { quotationDocument } from '../../utils/quotationDocument';
import { quotationHtml } from './quotationHtml';

const SHOWN = { hideImages: false, hideNames: false };
const IMAGES = new Map([
  ['/images/logo', 'data:image/jpeg;base64,LOGO'],
  ['/images/tile', 'data:image/jpeg;base64,TILE'],
]);

test.each([
  [false, false],
  [true, false],
  [false, true],
  [true, true],
])('with hideImages %s and hideNames %s, what is hidden is in neither the document nor the page', (hideImages, hideNames) => {
  const document = quotationDocument(sampleDraft(), { hideImages, hideNames }, sources);
  const html = quotationHtml(document, IMAGES);
  const has = text => (JSON.stringify(document) + html).includes(text);
  expect(['Statuario', 'SW-6060'].map(has)).toEqual([!hideNames, !hideNames]);
  expect(['/images/tile', 'TILE', '>Photo<'].map(has)).toEqual([!hideImages, !hideImages, !hideImages]);
  expect(html.includes('Item 1 – 600×600 Glossy')).toBe(hideNames);
  for (const always of ['LOGO', '₹1,000.00', '16 boxes', '₹18,880.00']) expect(html).toContain(always);
});

test('every text that a user typed stays text', () => {
  const typed = `<b>"A" & 'B'</b> $t(appName) {{size}}`;
  const context = quoting([sampleProduct({ name: typed, code: typed, finish: typed })]);
  const draft = { ...sampleDraft({ lines: [{ productId: 'tile', boxes: 1, areaLabel: typed }] }, context), number: typed };
  const party = { name: typed, address: typed, phone: typed, email: typed, siteAddress: typed, terms: typed, taxName: typed };
  const typedSources = { ...sources, salesperson: typed, business: { ...business, ...party }, customer: party, project: party };
  const copies = hideNames => {
    const html = quotationHtml(quotationDocument(draft, { ...SHOWN, hideNames }, typedSources), IMAGES);
    expect(html).not.toContain('<b>');
    return html.split('&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt; $t(appName) {{size}}').length - 1;
  };
  expect([copies(false), copies(true)]).toEqual([18, 16]);
});

test('a shared quotation keeps the parties, terms and currency that it was sent with', () => {
  const sent = { ...sampleDraft(), parties: partiesOf(business, sources.customer, null) };
  const later = {
    ...sources,
    business: { ...business, name: 'New name', terms: '', currency: 'USD', country: 'DE' },
    customer: { name: 'Renamed' },
  };
  expect(quotationDocument(sent, SHOWN, later)).toMatchObject({
    business: { name: 'Kaveri Tiles' },
    customer: { name: 'Anita Rao' },
    project: null,
    terms: business.terms,
    total: '₹18,880.00',
  });
});

test('a line priced by area says how much area is billed, and a tile without a photo brings no photo column', () => {
  const plain = quoting([sampleProduct({ finish: null, imageUrl: null, rate: '55.00', rateBasis: 'sqft' })]);
  const draft = sampleDraft({ lines: [{ productId: 'tile', areaSqm: '20', areaLabel: 'Hall' }] }, plain);
  const { lines, hasPhotos } = quotationDocument(draft, { ...SHOWN, hideNames: true }, sources);
  expect(hasPhotos).toBe(false);
  expect(lines[0]).toMatchObject({
    title: 'Item 1 – 600×600',
    details: ['Hall · 215.28 sq ft (20 sq m)'],
    contents: '248.00026 sq ft',
    rateBasis: 'per sq ft',
    amount: '₹13,640.01',
  });
});
