// Hermes has no Intl.supportedValuesOf, so the zones come from a package.
import { getAllTimezones, getCountry, getTimezone } from 'countries-and-timezones';
import { foldText, matchesWords, searchWords } from '../../domain/search';
import { compareText } from '../../domain/sortedRecords';

export interface TimeZoneChoice {
  id: string;
  countryCodes: string[];
  countryNames: string;
  /** Outside summer time, such as +05:30. */
  offset: string;
  searchText: string;
}

export const showTimeZone = (id: string): string => id.replaceAll('_', ' ');

/** Phones still give some zones by a former name, such as Asia/Calcutta. */
export const listedTimeZone = (id: string): string => getTimezone(id)?.aliasOf ?? id;

/** The country's own zones come first. A zone is also found by its other names, so that Oslo finds Europe/Berlin. */
export function timeZoneChoices(country: string): TimeZoneChoice[] {
  const zones = Object.values(getAllTimezones({ deprecated: true }));
  const isAbroad = ({ countryCodes }: TimeZoneChoice): number => Number(!countryCodes.includes(country.trim().toUpperCase()));
  return zones
    .filter(({ name, aliasOf, countries }) => !aliasOf && (countries.length || name === 'Etc/UTC'))
    .map(({ name: id, countries, utcOffsetStr }) => {
      const countryNames = countries.map(code => getCountry(code).name).join(', ');
      const names = zones.filter(({ name, aliasOf }) => (aliasOf ?? name) === id).map(({ name }) => showTimeZone(name));
      return { id, countryCodes: countries, countryNames, offset: utcOffsetStr, searchText: foldText([...names, countryNames].join()) };
    })
    .sort((a, b) => isAbroad(a) - isAbroad(b) || compareText(a.id, b.id));
}

export function matchingTimeZones(choices: TimeZoneChoice[], typed: string): TimeZoneChoice[] {
  const words = searchWords(typed);
  return choices.filter(({ searchText }) => matchesWords(searchText, words));
}
