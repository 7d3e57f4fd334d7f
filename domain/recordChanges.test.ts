import { changedFields, newCustomer, newProduct, newProject, patchedCustomer, patchedProject } from './recordChanges';

const AT = '2027-01-06T10:00:00.000Z';
const context = { business: { id: 'shop', country: 'IN', taxPercent: '18' }, userId: 'priya', at: AT, newId: () => 'fresh' };
const anita = newCustomer({ id: 'anita', name: 'Anita Rao', phone: '098765 43210', notes: 'Matt only' }, context);
const projectWith = area =>
  newProject({ id: 'p', customerId: 'anita', name: 'Flat', areas: [{ label: 'Hall', surface: 'floor', ...area }] }, context);

test('a new customer is a walk-in, an open inquiry and the creator’s own, with the phone kept as typed', () => {
  expect(anita).toMatchObject({ type: 'walk_in', openInquiry: true, assignedUserId: 'priya', email: null, createdAt: AT });
  expect(anita).toMatchObject({ phone: '098765 43210', phoneE164: '+919876543210' });
});

test('a patch changes what it names, clears with null, and never copies the version that was seen', () => {
  const patch = { name: 'Anita R.', notes: null, phone: undefined, updatedAt: '2020-01-01T00:00:00.000Z' };
  expect(patchedCustomer(anita, patch, context)).toEqual({ ...anita, name: 'Anita R.', notes: null });
});

test('a changed phone is read again, and a bad one blames its field', () => {
  expect(patchedCustomer(anita, { phone: '+44 7700 900123' }, context).phoneE164).toBe('+447700900123');
  expect(() => patchedCustomer(anita, { phone: '12' }, context)).toThrow(expect.objectContaining({ field: 'phone' }));
});

test('a new product is active, with no finish or photo unless given', () => {
  expect(newProduct({ id: 't', name: 'Onyx' }, context)).toMatchObject({ active: true, finish: null, imageUrl: null, businessId: 'shop' });
});

test('an area is its sides multiplied exactly, unless it is given', () => {
  expect(projectWith({ lengthM: '3.6', widthM: '2.4' }).areas).toEqual([
    { id: 'fresh', label: 'Hall', surface: 'floor', lengthM: '3.6', widthM: '2.4', areaSqm: '8.64' },
  ]);
  expect(projectWith({ id: 'a', lengthM: '3.6', widthM: '2.4', areaSqm: '8.5' }).areas[0]).toMatchObject({ id: 'a', areaSqm: '8.5' });
});

test('sides that multiply past the limit are refused', () => {
  const refusal = { field: 'areas.0.areaSqm', message: 'Area must be below 1,000,000' };
  expect(() => projectWith({ lengthM: '3600', widthM: '2400' })).toThrow(expect.objectContaining(refusal));
});

test('a project patch without areas leaves them alone', () => {
  const project = projectWith({ areaSqm: '20' });
  expect(patchedProject(project, { status: 'lost' }, context)).toEqual({ ...project, status: 'lost' });
});

test('a form’s patch holds only what was changed', () => {
  const before = { name: 'Flat', siteAddress: 'Pune', areas: [{ areaSqm: '20' }], productIds: ['a'] };
  const after = { name: 'Flat', siteAddress: null, areas: [{ areaSqm: '20' }], productIds: [] };
  expect(changedFields(before, after)).toEqual({ siteAddress: null, productIds: [] });
});
