import { INITIAL_HUES, initialLook } from './initial-look';
import { PALETTES } from './theme';

/** As WCAG 2 defines it. */
function contrast(...colors: [string, string]) {
  const luminances = colors.map((hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
      return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
    }, 0),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['amina', 'A'],
  ['e\u0301lodie', 'É'],
  ['“Baba” Juma', 'B'],
  ['\u200fأمينة', 'أ'],
  ['प्रिया', 'प'],
  ['முருகன்', 'ம'],
  ['ሰላም', 'ሰ'],
  ['𞤢𞤥𞤭𞤲𞤢', '𞤀'],
  ['🌽 2', '2'],
  ['🌽', null],
])('the initial of %s is %s', (name, letter) => {
  expect(initialLook(name).letter).toBe(letter);
});

test.each(INITIAL_HUES)(
  '$deep and $pale can be read on each other, and stand out from the page',
  ({ deep, pale }) => {
    expect(contrast(deep, pale)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(deep, PALETTES.light.page)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(pale, PALETTES.dark.page)).toBeGreaterThanOrEqual(4.5);
  },
);

test('a name keeps its colour, however its accents are encoded', () => {
  expect(initialLook('Amina').hue.deep).toBe('#6B5200');
  expect(initialLook('Jose\u0301')).toEqual(initialLook('José'));
});

test('names that differ only in a last digit get different colours', () => {
  const hues = [2, 3, 4, 5, 6, 7, 8, 9].map((number) => initialLook(`Amina ${number}`).hue);
  expect(new Set(hues).size).toBe(8);
});
