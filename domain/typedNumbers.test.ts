import fc from 'fast-check';
import { SEEDED } from '../tests/support/fractions';
import { readFeet, readNumber, readPercent } from './typedNumbers';

describe('readNumber', () => {
  test.each([
    ['1,250.50', '.', '1250.5'],
    ['1,25,000', '.', '125000'],
    ['1 250', '.', '1250'],
    ['  12.5\n', '.', '12.5'],
    ['.5', '.', '0.5'],
    ['12.', '.', '12'],
    ['007', '.', '7'],
    ['\u200e1,000\u202c', '.', '1000'],
    ['１２．５', '.', '12.5'],
    ['१२.५', '.', '12.5'],
    ['௧௨௦', '.', '120'],
    ['١٢٫٥', '.', '12.5'],
    ['12,5', ',', '12.5'],
    ['12.5', ',', '12.5'],
    ['1,250', ',', '1.25'],
    ['0.250', ',', '0.25'],
    ['1.250,50', ',', '1250.5'],
    ['1\u202f250,5', ',', '1250.5'],
    ['1.250.000', ',', '1250000'],
  ])('%j, where the decimal mark is %j, is %s', (typed, mark, value) => {
    expect(readNumber('Rate', typed, mark)).toEqual({ value });
  });

  test.each([
    ['12,5', '.'],
    ['0,250', '.'],
    ['1.250,50', '.'],
    ['1.250', ','],
  ])('%j, where the decimal mark is %j, is never guessed', (typed, mark) => {
    expect(readNumber('Rate', typed, mark).problem).toContain(`Rate: “${typed}” can be read in two ways`);
  });

  test.each(['abc', '12abc', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '10 6', '.', '10²', '10½', '9'.repeat(41)])(
    '%j is no number',
    typed => {
      expect(readNumber('Rate', typed, '.')).toEqual({ problem: 'Rate must be a number, such as 12.5' });
    }
  );

  test.each([
    [' \u200b', 'Rate is required'],
    ['-5', 'Rate cannot be below 0'],
    ['−.5', 'Rate cannot be below 0'],
  ])('%j: %s', (typed, problem) => expect(readNumber('Rate', typed, '.')).toEqual({ problem }));

  test.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  ])('reads back any amount as %s prints it', (locale, mark) => {
    const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    const readsBack = cents => expect(readNumber('Rate', format.format(cents / 100), mark)).toEqual({ value: String(cents / 100) });
    fc.assert(fc.property(fc.nat(), readsBack), SEEDED);
  });
});

test.each(['18', '18%', ' 18 % ', '%18', '１８％', '١٨٪'])('%j is 18 percent', typed => {
  expect(readPercent('Tax', typed, '.')).toEqual({ value: '18' });
});

describe('readFeet', () => {
  test.each([
    [`10'6"`, '10.5'],
    ['10’6”', '10.5'],
    ['10′6″', '10.5'],
    [`10' 6''`, '10.5'],
    [`10'-6"`, '10.5'],
    [`10'6`, '10.5'],
    ['10 ft 6 in', '10.5'],
    ['10 Feet 6 inches', '10.5'],
    [`10'4.5"`, '10.375'],
    [`12'`, '12'],
    ['30"', '2.5'],
    ['10.6', '10.6'],
    [`10'4½"`, '10.375'],
    [`10’ 4 ½”`, '10.375'],
    [`10'4 1/2"`, '10.375'],
    [`10'-4-1/2"`, '10.375'],
    [`10'¾"`, '10.0625'],
    [`10'6½"`, '10.541666666666666666666666'],
    [`10½'`, '10.5'],
    ['10½', '10.5'],
    ['10 1/4 ft', '10.25'],
  ])('%s is %s feet', (typed, value) => expect(readFeet('Length', typed, '.')).toEqual({ value }));

  test.each([`10'6'`, '3 m', `'`, `10'61/2"`, `10'6 1/0"`, '10/12', `10'6²`, `10'x12'`])('%s gets an example', typed => {
    expect(readFeet('Length', typed, '.')).toEqual({ problem: `Length must be in feet, such as 10.5 or 10'6"` });
  });

  test('inches stay below a foot', () => {
    expect(readFeet('Length', `10'12"`, '.')).toEqual({ problem: 'Length: inches must be below 12' });
  });
});

test('any text gives a plain decimal or a message that names the field', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...`0019.,'" -ft/½`) }));
  const answers = (typed, mark) => {
    for (const { value, problem } of [readNumber('Width', typed, mark), readFeet('Width', typed, mark)]) {
      expect(value ?? problem).toMatch(value ? /^\d+(\.\d+)?$/ : /^Width/);
    }
  };
  fc.assert(fc.property(texts, fc.constantFrom('.', ','), answers), SEEDED);
});
