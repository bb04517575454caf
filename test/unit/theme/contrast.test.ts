import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'brand',
  'positive',
  'negative',
  'speech',
  'question',
  'bill',
  'warning',
];

const TEXT_TOKENS_BY_BACKGROUND = {
  screenBackground: TEXT_TOKENS,
  surface: TEXT_TOKENS,
  surfaceMuted: TEXT_TOKENS,
  brand: ['onBrand'],
  brandTint: ['brand', 'textPrimary'],
  speechTint: ['speech'],
  questionTint: ['question'],
  billTint: ['bill'],
  warningTint: ['warning', 'textPrimary'],
  neutralTint: ['textPrimary'],
  highlight: ['textPrimary'],
  // Toasts invert the screen's colours.
  textPrimary: ['screenBackground'],
};

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS }))(
  'the %s theme',
  (_name, colors) => {
    it.each(Object.entries(TEXT_TOKENS_BY_BACKGROUND))(
      'reaches 4.5:1 on %s',
      (background, tokens) => {
        expect(
          tokens.filter((token) => getContrastRatio(colors[token], colors[background]) < 4.5),
        ).toEqual([]);
      },
    );
  },
);
