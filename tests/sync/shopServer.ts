import { openShop, type Shop } from '../support/openShop';
import { startTestServer } from '../support/testServer';

/** Call at the top of a test file: one real server for the file, and a business for each test that asks. */
export function withShopServer() {
  const backend = {
    server: undefined as Awaited<ReturnType<typeof startTestServer>>,
    /** Moves the server's clock. */
    aheadMs: 0,
    openShop: (): Promise<Shop> => openShop(backend.server),
  };
  beforeAll(async () => void (backend.server = await startTestServer({ now: () => Date.now() + backend.aheadMs })));
  afterEach(() => void (backend.aheadMs = 0));
  afterAll(() => backend.server.stop());
  return backend;
}
