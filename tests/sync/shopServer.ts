import { openShop, type Shop } from '../support/openShop';
import { startTestServer } from '../support/testServer';
import { TestDevice } from './TestDevice';

/** Call at the top of a test file: one real server for the file, and a business for each test that asks. */
export function withShopServer() {
  const backend = {
    server: undefined as Awaited<ReturnType<typeof startTestServer>>,
    /** Moves the server's clock. */
    aheadMs: 0,
    /** Replaces the server's clock, for one test. */
    now: undefined as (() => number) | undefined,
    /** A shop in which Priya has a customer with a follow-up, and a phone that has synced them. */
    async priyaWithCustomer() {
      const shop = await backend.openShop();
      const customer = await shop.priya.addCustomer();
      const followUp = await shop.priya.addFollowUp(customer);
      const device = await TestDevice.of(shop.priya);
      device.time = () => Date.now() + backend.aheadMs;
      return { ...shop, customer, followUp, device };
    },
    openShop: (): Promise<Shop> => openShop(backend.server),
  };
  beforeAll(async () => void (backend.server = await startTestServer({ now: () => backend.now?.() ?? Date.now() + backend.aheadMs })));
  afterEach(() => void Object.assign(backend, { aheadMs: 0, now: undefined }));
  afterAll(() => backend.server.stop());
  return backend;
}
