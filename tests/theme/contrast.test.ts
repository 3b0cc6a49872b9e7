import { palettes, type ColourName } from '@/lib/theme/palette';

function luminance(hex: string) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const GROUNDS = [
  'page',
  'card',
  'inset',
  'accent-wash',
  'saffron-wash',
  'success-wash',
  'danger-wash',
];
const INKS = ['ink', 'quiet', 'accent', 'saffron-ink', 'success', 'danger'];
const pairs = (inks: string[], grounds: string[], floor: number) =>
  inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground, floor })));

test.each(Object.entries(palettes))('the %s palette meets WCAG contrast', (_, palette) => {
  const tooFaint = [
    ...pairs(INKS, GROUNDS, 4.5),
    ...pairs(['on-accent'], ['accent'], 4.5),
    ...pairs(['on-saffron'], ['saffron'], 4.5),
    ...pairs(['on-hero', 'on-hero-warm'], ['hero', 'hero-deep'], 4.5),
    ...pairs(['outline'], ['page', 'card'], 3),
  ].filter(({ ink, ground, floor }) => {
    const levels = [ink, ground].map((name) => luminance(palette[name as ColourName]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < floor;
  });
  expect(tooFaint).toEqual([]);
});
