// Fills a data folder with the sample showroom, by living its six months through the real API.
import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';
import { inviteOwner } from '../../server/services/issuingLinks';
import { readSettings } from '../../server/settings';
import { startServer, type RunningServer } from '../../server/startServer';
import type { ApiUser } from '../../tests/support/ApiUser';
import { acceptLink, BUSINESS, hire, signInByApi } from '../../tests/support/openShop';
import type { StaffKey } from './Inquiry';
import { OPEN_INQUIRIES } from './openInquiries';
import { pastInquiries } from './pastInquiries';
import { callsFor } from './inquiryCalls';
import { SAMPLE_TILES, type TileCode } from './sampleTiles';
import { asPng, MONOGRAM } from './tilePictures';

const password = 'kaveri-demo';

export const DEMO_STAFF = {
  meera: { name: 'Meera Shah', email: 'meera@example.com', password, role: 'owner' },
  priya: { name: 'Priya Nair', email: 'priya@example.com', password, role: 'sales' },
  rahul: { name: 'Rahul Verma', email: 'rahul@example.com', password, role: 'sales' },
};

const PROFILE = {
  ...BUSINESS,
  phone: '080 4000 0000',
  address: '48, Bannerghatta Road, Bengaluru 560076',
  terms: [
    'Half the amount is due with the order, and the rest before delivery.',
    'Delivery within Bengaluru is free. Unloading is extra.',
    'Shade can vary between batches. Unopened boxes can be returned within 15 days.',
  ].join('\n'),
};
const OPENING_DAY = -185;
const HOLIDAY = 4;

async function openShowroom(server: RunningServer, timeZone: string): Promise<Map<TileCode, string>> {
  // Drawn first: the server switches SVG off for the whole process at its first upload.
  const tiles = await Promise.all(
    Object.entries(SAMPLE_TILES).map(async ([code, tile]) => ({ code, tile, picture: await asPng(tile[7]) }))
  );
  const logo = await asPng(MONOGRAM);

  const { meera, priya, rahul } = DEMO_STAFF;
  const owner = await acceptLink(server.url, await inviteOwner(server.backend, meera.email), meera.name, password);
  await owner.call('POST', '/business', { ...PROFILE, timeZone });
  await owner.call('PATCH', '/business', { logoUrl: await owner.uploadImage(logo) });
  for (const { name, email } of [priya, rahul]) await hire(owner, name, email);

  const products = tiles.map(async ({ code, tile: [name, finish, widthMm, heightMm, tilesPerBox, rate, rateBasis], picture }) => {
    const imageUrl = await owner.uploadImage(picture);
    const { id } = await owner.addProduct({ name, code, finish, widthMm, heightMm, tilesPerBox, rate, rateBasis, imageUrl });
    return [code as TileCode, id] as const;
  });
  return new Map(await Promise.all(products));
}

/** "Today" and the opening hours are those of `timeZone`. */
export async function seedDemo(dataDir: string, timeZone: string): Promise<void> {
  const now = TZDate.tz(timeZone);
  function timeOn(day: number, clock: string): Date {
    const [hours = 0, minutes = 0] = clock.split(':').map(Number);
    return new Date(+new TZDate(now.getFullYear(), now.getMonth(), now.getDate() + day, hours, minutes, timeZone));
  }
  let lag = +now - +timeOn(OPENING_DAY, '10:00');
  const server = await startServer(readSettings({ PORT: '0', DATA_DIR: dataDir, WEB_DIR: dataDir }), () => Date.now() - lag);
  try {
    const productIds = await openShowroom(server, timeZone);
    const signIn = (key: StaffKey): Promise<ApiUser> => signInByApi(server.url, DEMO_STAFF[key]);
    const staff = { meera: await signIn('meera'), priya: await signIn('priya'), rahul: await signIn('rahul') };
    const calls = [...pastInquiries(), ...OPEN_INQUIRIES]
      .flatMap((inquiry, serial) => callsFor(inquiry, serial, { seller: staff[inquiry.with], productIds, timeOn }))
      .sort((a, b) => +a.at - +b.at);
    for (const { at, run } of calls) {
      // Something set for later today happens now instead.
      lag = Math.max(0, Date.now() - +at);
      await run();
    }
    await staff.meera.call('PATCH', '/business', { closedDates: [format(addDays(now, HOLIDAY), 'yyyy-MM-dd')] });
  } finally {
    await server.stop();
  }
}
