import { COLOR_SCHEMES } from '../../src/ui/colors';

const SURFACES = ['background', 'surface'];
const CONTAINERS = [
  'surfaceMuted',
  'selectedContainer',
  'successContainer',
  'errorContainer',
  'warningContainer',
];

const TEXT_PAIRS = {
  textPrimary: [...SURFACES, ...CONTAINERS],
  textSecondary: [...SURFACES, ...CONTAINERS],
  selected: [...SURFACES, 'selectedContainer'],
  success: [...SURFACES, 'successContainer'],
  error: [...SURFACES, 'errorContainer'],
  warning: [...SURFACES, 'warningContainer'],
  groupCritical: SURFACES,
  groupStatement: SURFACES,
  groupReading: SURFACES,
  groupWords: SURFACES,
  background: ['textPrimary'],
  onPrimary: ['primary'],
  onAccent: ['accent', 'onEmphasis', 'tileOrange', 'tilePink', 'tileYellow', 'tileLightTeal'],
  onHighlight: ['highlight'],
  onEmphasis: ['surfaceEmphasis', 'accentEvening', 'onAccent', 'tileBlue', 'tileTeal'],
  onEmphasisSecondary: ['surfaceEmphasis'],
  accent: ['surfaceEmphasis'],
  onStatus: ['selected', 'success', 'error'],
};

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const [darker, lighter] = [first, second].map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(COLOR_SCHEMES))('the %s theme', (_, colors) => {
  test.each(Object.entries(TEXT_PAIRS))(
    '%s text reaches 4.5:1 on its backgrounds',
    (foreground, backgrounds) => {
      for (const background of backgrounds)
        expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(SURFACES)('control outlines reach 3:1 on %s', (background) => {
    expect(getContrast(colors.borderStrong, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
