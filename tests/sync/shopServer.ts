import { openShop, type Shop } from '../support/openShop';
import { startTestServer } from '../support/testServer';

/** Call at the top of a test file: one real server for the file, and a business for each test that asks. */
export function withShopServer() {
  const backend = {
    server: undefined as Awaited<ReturnType<typeof startTestServer>>,
    /** Moves the server's clock. */
    aheadMs: 0,
    /** Replaces the server's clock, for one test. */
    now: undefined as (() => number) | undefined,
    openShop: (): Promise<Shop> => openShop(backend.server),
  };
  beforeAll(async () => void (backend.server = await startTestServer({ now: () => backend.now?.() ?? Date.now() + backend.aheadMs })));
  afterEach(() => void Object.assign(backend, { aheadMs: 0, now: undefined }));
  afterAll(() => backend.server.stop());
  return backend;
}
