import { Fragment } from 'react';

import { BLANK } from '../../../domain/markup';
import { MarkupSpans, Span } from '../../../ui/rich-text';
import { Text } from '../../../ui/text';
import type { TextVariant } from '../../../ui/tokens';

const NO_BREAK_SPACE = '\u00a0';

const TONES = {
  current: { color: 'selected', background: 'selectedContainer' },
  correct: { color: 'success', background: 'successContainer' },
  other: { color: 'textSecondary', background: undefined },
} as const;

export interface BlankFill {
  tone: keyof typeof TONES;
  /** Shown before the word where a text has several blanks. */
  number?: number;
  word?: string;
}

interface BlankTextProps {
  text: string;
  variant: TextVariant;
  /** One entry for each blank of `text`, in order. */
  fills: BlankFill[];
}

function BlankSpan({ tone, number, word = BLANK }: BlankFill) {
  const label = number ? `(${number})${NO_BREAK_SPACE}${word}` : word;
  const padding = tone === 'other' ? '' : NO_BREAK_SPACE;
  return (
    <Span font="serifBold" {...TONES[tone]}>
      {`${padding}${label}${padding}`}
    </Span>
  );
}

export function BlankText({ text, variant, fills }: BlankTextProps) {
  const parts = text.split(BLANK);
  return (
    <Text variant={variant}>
      {parts.map((part, index) => {
        const fill = index < parts.length - 1 ? fills[index] : undefined;
        return (
          <Fragment key={index}>
            <MarkupSpans text={part} variant={variant} />
            {fill && <BlankSpan {...fill} />}
          </Fragment>
        );
      })}
    </Text>
  );
}
