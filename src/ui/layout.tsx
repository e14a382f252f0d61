import { StyleSheet, View, type FlexAlignType, type FlexStyle, type ViewProps } from 'react-native';

import type { ColorToken } from './colors';
import { getCachedStyle } from './style-cache';
import { useTheme } from './theme';
import { BORDER_WIDTH, MAX_CONTENT_WIDTH, RADIUS, SPACING, type SpacingToken } from './tokens';

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: FlexAlignType;
  justify?: FlexStyle['justifyContent'];
  padding?: SpacingToken;
  paddingVertical?: SpacingToken;
  background?: ColorToken;
  radius?: keyof typeof RADIUS;
  fill?: boolean;
}

export function Stack(props: StackProps) {
  const {
    gap,
    align,
    justify,
    padding,
    paddingVertical,
    background,
    radius,
    fill,
    style,
    ...view
  } = props;
  const { scheme, colors } = useTheme();
  const tokenStyle = getCachedStyle(
    ['stack', scheme, gap, align, justify, padding, paddingVertical, background, radius, fill],
    () => ({
      gap: gap && SPACING[gap],
      alignItems: align,
      justifyContent: justify,
      padding: padding && SPACING[padding],
      paddingVertical: paddingVertical && SPACING[paddingVertical],
      backgroundColor: background && colors[background],
      borderRadius: radius && RADIUS[radius],
      flex: fill ? 1 : undefined,
    }),
  );
  return <View {...view} style={[tokenStyle, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
});

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack align="center" {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

export const CONTENT_STYLE = styles.content;

/** Adds the screen margins, and bounds the reading width on a tablet. */
export function Content({ style, ...props }: StackProps) {
  return <Stack {...props} style={[CONTENT_STYLE, style]} />;
}

export function Divider({ color = 'border' }: { color?: ColorToken }) {
  return <Stack background={color} style={{ height: BORDER_WIDTH.default }} />;
}

export function Card({ style, ...props }: StackProps) {
  const { colors } = useTheme();
  const outline = { borderWidth: BORDER_WIDTH.default, borderColor: colors.border };
  return (
    <Stack
      background="surface"
      radius="lg"
      {...props}
      style={[outline, { overflow: 'hidden' }, style]}
    />
  );
}

interface DiscProps extends StackProps {
  size: number;
  outline?: ColorToken;
}

/** A circle, or with `radius` a rounded square, around centred content. */
export function Disc({ size, outline, style, ...props }: DiscProps) {
  const { colors } = useTheme();
  const border = outline && { borderWidth: BORDER_WIDTH.control, borderColor: colors[outline] };
  return (
    <Stack
      align="center"
      justify="center"
      radius="full"
      {...props}
      style={[{ width: size, height: size }, border, style]}
    />
  );
}

/** The coloured block with rounded lower corners that opens a timed mode or a result. */
export function EmphasisHeader(props: StackProps) {
  return (
    <Stack
      background="surfaceEmphasis"
      style={{ borderBottomLeftRadius: RADIUS.xl, borderBottomRightRadius: RADIUS.xl }}
    >
      <Content {...props} style={{ paddingBottom: SPACING.xl }} />
    </Stack>
  );
}
