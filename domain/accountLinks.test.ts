import fc from 'fast-check';
import { appLinkFor, readAccountLink, readServerAddress } from './accountLinks';

test.each([
  ['tiles.example.com', 'https://tiles.example.com'],
  ['  HTTPS://Tiles.Example.com/app/ ', 'https://tiles.example.com'],
  ['tiles.example.com:8443', 'https://tiles.example.com:8443'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['https://tiles.example.com/app/invite?token=abc', 'https://tiles.example.com'],
  ['', null],
  ['my shop', null],
  ['meera@example.com', null],
  ['https://tiles.example.com@other.example.com', null],
  ['ftp://tiles.example.com', null],
  ['javascript:alert(1)', null],
  ['a'.repeat(5_000), null],
])('server address %#', (typed, origin) => expect(readServerAddress(typed)).toBe(origin));

test.each([
  'https://tiles.example.com/app/invite?token=a-B_9',
  'Join Kaveri Tiles on Tile Sales: https://tiles.example.com/app/invite?token=a-B_9.\nSee you',
  'Join https://kaveri.example on Tile Sales: <https://tiles.example.com/app/invite?token=a-B_9>',
  'https://tiles.example.com/app/invite?server=https%3A%2F%2Fother.example.com&token=a-B_9',
  'tilesales://invite?server=https%3A%2F%2Ftiles.example.com&token=a-B_9',
  'tilesales://invite?token=a-B_9&server=https://tiles.example.com',
])('finds the link in %j', text => expect(readAccountLink(text)).toEqual({ serverUrl: 'https://tiles.example.com', token: 'a-B_9' }));

test.each([
  '',
  'a-B_9',
  'https://tiles.example.com/app/',
  'https://tiles.example.com/app/invite?token=',
  'https://tiles.example.com/other?token=abc',
  'tilesales://invite?token=abc',
  'tilesales://invite?server=file%3A%2F%2F%2Fetc&token=abc',
  'tilesales://other?server=https%3A%2F%2Ftiles.example.com&token=abc',
])('finds no link in %j', text => expect(readAccountLink(text)).toBeNull());

test('the app link carries any server and token unchanged', () => {
  const links = fc.record({ serverUrl: fc.domain().map(host => `https://${host}`), token: fc.stringMatching(/^[\w-]{1,64}$/) });
  fc.assert(
    fc.property(links, link => expect(readAccountLink(appLinkFor(link))).toEqual(link)),
    { seed: 6 }
  );
});
