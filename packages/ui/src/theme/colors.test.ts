import { COLORS } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = { ...COLORS[scheme], ...COLORS[scheme].kind };
  const kinds = Object.keys(colors.kind);
  const below = (least, inks, grounds) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => !(contrast(colors[ink], colors[ground]) >= least))
        .map((ground) => `${ink} on ${ground}`),
    );

  test('every ink reads on every ground', () => {
    const inks = ['ink', 'muted', 'accent', 'danger', 'caution', 'good', ...kinds];
    expect(
      below(4.5, inks, ['ground', 'surface', 'shoal', 'accentWash', 'dangerWash', 'cautionWash']),
    ).toEqual([]);
  });

  test('inverse text reads on every fill', () => {
    expect(below(4.5, ['inverse'], ['ink', 'accent', 'danger', ...kinds])).toEqual([]);
  });

  test('the outline of a control can be seen', () => {
    expect(below(3, ['outline'], ['ground', 'surface'])).toEqual([]);
  });
});
