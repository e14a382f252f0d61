export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };
export type SpacingToken = keyof typeof SPACING;

export const RADIUS = { sm: 6, md: 14, lg: 20, xl: 28, full: 999 };
export const BORDER_WIDTH = { default: 1, control: 1.5, selected: 2 };

export const MIN_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.85;
/** The widest that content grows on a tablet, margins included. */
export const MAX_CONTENT_WIDTH = 640;

export const FONTS = {
  serif: 'Literata_400Regular',
  serifItalic: 'Literata_400Regular_Italic',
  serifBold: 'Literata_600SemiBold',
  sans: 'HankenGrotesk_500Medium',
  sansBold: 'HankenGrotesk_700Bold',
} as const;

export const TEXT_VARIANTS = {
  displayLarge: { font: FONTS.serifBold, size: 64, lineHeight: 72, maxScale: 1.2 },
  displayMedium: { font: FONTS.serifBold, size: 38, lineHeight: 46, maxScale: 1.3 },
  titleLarge: { font: FONTS.serifBold, size: 28, lineHeight: 35, maxScale: 1.5 },
  titleMedium: { font: FONTS.serifBold, size: 21, lineHeight: 28, maxScale: 1.5 },
  titleSmall: { font: FONTS.serifBold, size: 17, lineHeight: 24, maxScale: 2 },
  readingDisplay: { font: FONTS.serif, size: 21, lineHeight: 33, maxScale: 2 },
  readingLarge: { font: FONTS.serif, size: 17, lineHeight: 27, maxScale: 2 },
  readingMedium: { font: FONTS.serif, size: 16, lineHeight: 23, maxScale: 2 },
  readingItalic: { font: FONTS.serifItalic, size: 17, lineHeight: 27, maxScale: 2 },
  labelLarge: { font: FONTS.sansBold, size: 16, lineHeight: 22, maxScale: 2 },
  button: { font: FONTS.sansBold, size: 16, lineHeight: 22, maxScale: 1.5 },
  labelMedium: { font: FONTS.sansBold, size: 14, lineHeight: 20, maxScale: 1.5 },
  labelSmall: { font: FONTS.sansBold, size: 13, lineHeight: 18, maxScale: 1.5 },
  body: { font: FONTS.sans, size: 15, lineHeight: 22, maxScale: 2 },
  caption: { font: FONTS.sans, size: 13, lineHeight: 18, maxScale: 2 },
};
export type TextVariant = keyof typeof TEXT_VARIANTS;
