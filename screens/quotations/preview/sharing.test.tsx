import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pdfOutput } from '../../../tests/phone/fakePdfOutput';
import { runningServices, setConnected, startApp, withServer } from '../../../tests/phone/startApp';

const backend = withServer();

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
const sharesReach = count => waitFor(() => expect(pdfOutput.shared).toHaveLength(count));

async function openDraft() {
  const { owner } = await backend.openShop();
  await owner.call('PATCH', '/business', { quotePrefix: 'KT/27/' });
  const customer = await owner.addCustomer();
  await owner.addFollowUp(customer, { dueAt: new Date(Date.now() + 3 * 86_400_000) });
  const draft = await owner.addQuotation(customer, await owner.addProduct());
  await startApp(owner);
  await press(/^Quotations/, 'tab');
  await press(/KT\/27\/0001/);
  const onServer = () => owner.item('GET', `/quotations/${draft.id}`);
  return { owner, draft, onServer };
}

test('sharing renders an A4 file, marks the quotation Sent, and only then opens the share sheet', async () => {
  const { onServer } = await openDraft();
  const steps = [];
  pdfOutput.whilePrinting = async () => steps.push(`printing a ${(await onServer()).status}`);
  pdfOutput.whileSharing = async () => steps.push(`sharing once ${(await onServer()).status}`);
  await press('Share PDF');
  await sharesReach(1);

  expect(steps).toEqual(['printing a draft', 'sharing once sent']);
  const [{ uri, html, options }] = pdfOutput.shared;
  expect(uri).toBe('file:///cache/Print/Quotation-KT-27-0001.pdf');
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(pdfOutput.files.get(uri)).toMatchObject({ width: 595, height: 842, margins: { top: 40, left: 40 } });
  expect(html).toContain('Statuario White');

  await press('Hide product names', 'switch');
  await press('Share again');
  await sharesReach(2);
  expect(pdfOutput.shared[1].html).not.toMatch(/Statuario|SW-6060/);
  expect([...pdfOutput.files.keys()]).toEqual([uri]);

  await act(() => runningServices().session.signOut());
  expect(pdfOutput.files.size).toBe(0);
});

test('with no connection, or when the PDF cannot be made, the quotation stays a draft', async () => {
  const { onServer } = await openDraft();
  await setConnected(false);
  await press('Share PDF');
  await screen.findByText(/This needs a connection/);

  await setConnected(true);
  pdfOutput.whilePrinting = () => Promise.reject(new Error('No space left on device'));
  await press('Share PDF');
  await screen.findByText('Something went wrong. Please try again.');
  expect([(await onServer()).status, pdfOutput.shared]).toEqual(['draft', []]);
});

test('an edit that arrives while the PDF is being made is shown before anything is shared', async () => {
  const { owner, draft } = await openDraft();
  pdfOutput.whilePrinting = jest.fn().mockImplementationOnce(() => owner.call('PATCH', `/quotations/${draft.id}`, { discountPercent: 10 }));
  await press('Share PDF');
  await screen.findByText(/has changed since you opened it/);
  await screen.findAllByText('₹16,992.00');
  expect(pdfOutput.shared).toEqual([]);
  await press('Share PDF');
  await sharesReach(1);
  expect(pdfOutput.shared[0].html).toContain('₹16,992.00');
  await screen.findByRole('button', { name: 'Share again' });
});
