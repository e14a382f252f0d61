import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { ColorToken } from './colors';
import { Text, type TextProps } from './text';
import { useTheme } from './theme';
import { FONTS, TEXT_VARIANTS, type TextVariant } from './tokens';
import { parseMarkup } from '../domain/markup';

interface SpanProps {
  color?: ColorToken;
  background?: ColorToken;
  font?: keyof typeof FONTS;
  children: ReactNode;
}

/** A run of text inside a `Text`, which keeps the surrounding size. */
export function Span({ color, background, font, children }: SpanProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        color && { color: colors[color] },
        background && { backgroundColor: colors[background] },
        font && { fontFamily: FONTS[font] },
      ]}
    >
      {children}
    </NativeText>
  );
}

export function Highlight({ font, children }: Pick<SpanProps, 'font' | 'children'>) {
  return (
    <Span color="onHighlight" background="highlight" font={font}>
      {children}
    </Span>
  );
}

/** The sans serif has no italic, so its emphasis is bold. */
export function MarkupSpans({ text, variant }: { text: string; variant: TextVariant }) {
  const emphasisFont = TEXT_VARIANTS[variant].font === FONTS.sans ? 'sansBold' : 'serifItalic';
  return parseMarkup(text).map((segment, index) => {
    if (segment.style === 'plain') return segment.text;
    if (segment.style === 'highlight') return <Highlight key={index}>{segment.text}</Highlight>;
    return (
      <Span key={index} font={emphasisFont}>
        {segment.text}
      </Span>
    );
  });
}

/** Shows content text with its `==highlight==` and `*italic*` markup. */
export function RichText({ text, variant = 'body', ...props }: TextProps & { text: string }) {
  return (
    <Text variant={variant} {...props}>
      <MarkupSpans text={text} variant={variant} />
    </Text>
  );
}
