import { checkTimeZone } from '../../server/calendar';
import { listedTimeZone, matchingTimeZones, timeZoneChoices } from './businessTimeZones';

const choices = timeZoneChoices('in');

test('the country’s own zone comes first, and the server knows every zone offered', () => {
  expect(choices[0]).toMatchObject({ id: 'Asia/Kolkata', countryNames: 'India', offset: '+05:30' });
  expect(choices.length).toBeGreaterThan(300);
  for (const { id } of choices) expect(checkTimeZone(id)).toBe(id);
});

test.each([
  ['calcutta', 'Asia/Kolkata'],
  ['new york', 'America/New_York'],
  ['Nepal', 'Asia/Kathmandu'],
  ['oslo', 'Europe/Berlin'],
])('“%s” finds %s', (typed, id) => expect(matchingTimeZones(choices, typed).map(zone => zone.id)).toEqual([id]));

test('a former name stands for its listed zone, and an unknown one for itself', () => {
  expect(['Asia/Calcutta', 'Mars/Olympus'].map(listedTimeZone)).toEqual(['Asia/Kolkata', 'Mars/Olympus']);
});
