// Records for tests of quotation rules and documents, made by the same rules as the app's.
import { newDraft } from '../../domain/quotationChanges';
import { newCustomer, newProduct, newProject } from '../../domain/recordChanges';

let idsUsed = 0;

export const business = {
  id: 'business',
  name: 'Kaveri Tiles',
  currency: 'INR',
  country: 'IN',
  taxPercent: '18',
  phone: '080 4123 4567',
  address: '14 Hosur Road\nBengaluru 560068',
  logoUrl: '/images/logo',
  terms: 'Half in advance.\nDelivery within 7 days.',
};

export const today = '2027-01-06';
const stamp = { business, userId: 'priya', at: `${today}T06:00:00.000Z`, newId: () => `line-${++idsUsed}` };

const tile = { name: 'Statuario White', code: 'SW-6060', finish: 'Glossy', widthMm: 600, heightMm: 600, tilesPerBox: 4 };
export const sampleProduct = (fields = {}) =>
  newProduct({ id: 'tile', ...tile, rate: '1000.00', rateBasis: 'box', imageUrl: '/images/tile', ...fields }, stamp);

export const quoting = (products = [sampleProduct()]) => ({ ...stamp, today, products: new Map(products.map(item => [item.id, item])) });

/** 16 boxes at 1,000. */
export const sampleDraft = (fields = {}, context = quoting()) =>
  newDraft({ id: 'draft', customerId: 'anita', lines: [{ productId: 'tile', boxes: 16 }], ...fields }, context);

export const sources = {
  business,
  today,
  customer: newCustomer({ id: 'anita', name: 'Anita Rao', phone: '98450 12345' }, stamp),
  project: newProject({ id: 'villa', customerId: 'anita', name: 'Lake View villa', siteAddress: '7 Lake Road' }, stamp),
};
