import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from './colors';
import { getCachedStyle } from './style-cache';
import { useTheme } from './theme';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

const TIGHT_TRACKING_SIZE = 28;

export interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center' | 'right';
  /** Takes the free width of a row, and wraps inside it. */
  fill?: boolean;
  isStruck?: boolean;
}

/** Applies the font scale itself, so that size and line height share each variant's maximum. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  fill,
  isStruck,
  ...props
}: TextProps) {
  const { colors, fontScale } = useTheme();
  const { font, size, lineHeight, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, maxScale);
  const style = getCachedStyle(
    ['text', variant, colors[color], scale, align, fill, isStruck],
    () => ({
      color: colors[color],
      fontFamily: font,
      fontSize: size * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: size >= TIGHT_TRACKING_SIZE ? -0.5 : 0,
      textAlign: align,
      textDecorationLine: isStruck ? 'line-through' : 'none',
      ...(fill ? { flex: 1 } : { flexShrink: 1 }),
    }),
  );
  return <NativeText {...props} allowFontScaling={false} style={style} />;
}

export function Heading(props: TextProps) {
  return <Text variant="titleMedium" role="heading" {...props} />;
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}
