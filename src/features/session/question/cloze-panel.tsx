import { ScrollView, useWindowDimensions } from 'react-native';

import { BlankText, type BlankFill } from './blank-text';
import { PassageHeader } from './passage-header';
import { createRange, sumBy } from '../../../domain/collections';
import type { Passage } from '../../../domain/content';
import { BLANK } from '../../../domain/markup';
import { splitSentences } from '../../../domain/question-text';
import { CONTENT_STYLE, Divider, Stack } from '../../../ui/layout';
import { SPACING } from '../../../ui/tokens';

const MAX_WINDOW_SHARE = 0.3;

function countBlanks(text: string): number {
  return text.split(BLANK).length - 1;
}

/** Pairs each of `parts` with the fills of the blanks that it contains. */
function distributeFills(parts: string[], fills: BlankFill[]) {
  return parts.map((text, index) => {
    const start = sumBy(parts.slice(0, index), countBlanks);
    return { text, fills: fills.slice(start, start + countBlanks(text)) };
  });
}

/** `words` holds the word to show in each blank that has one, by blank index. */
export function listClozeFills(
  passage: Passage,
  currentBlankIndex: number,
  words: Record<number, string | undefined>,
  isRevealed: boolean,
): BlankFill[] {
  const currentTone = isRevealed ? 'correct' : 'current';
  return createRange(countBlanks(passage.body)).map((blankIndex) => ({
    tone: blankIndex === currentBlankIndex ? currentTone : 'other',
    number: blankIndex + 1,
    word: words[blankIndex],
  }));
}

interface ClozeProps {
  passage: Passage;
  fills: BlankFill[];
}

/** The sentence that holds the current blank, repeated beside the options. */
export function ClozeSentence({ passage, fills }: ClozeProps) {
  const sentence = distributeFills(splitSentences(passage.body), fills).find((part) =>
    part.fills.some(({ tone }) => tone !== 'other'),
  );
  return (
    sentence && (
      <BlankText variant="readingLarge" text={sentence.text.trim()} fills={sentence.fills} />
    )
  );
}

/** Scrolls apart from the question, so that it keeps its position from one blank to the next. */
export function ClozePanel({
  passage,
  fills,
  isOpen,
  onToggle,
}: ClozeProps & { isOpen: boolean; onToggle: () => void }) {
  const { height } = useWindowDimensions();
  return (
    <Stack background="surface">
      <Divider />
      <ScrollView
        aria-label="Passage"
        persistentScrollbar
        style={{ maxHeight: height * MAX_WINDOW_SHARE + 56 }}
      >
        <PassageHeader
          title={passage.title}
          caption={isOpen ? 'Scroll to read the whole passage' : 'Passage hidden'}
          spokenText={isOpen ? passage.body : null}
          toggleIcon={isOpen ? 'chevron-up' : 'chevron-down'}
          isOpen={isOpen}
          onToggle={onToggle}
        />
        {isOpen && (
          <Stack gap="md" style={[CONTENT_STYLE, { paddingBottom: SPACING.lg }]}>
            {distributeFills(passage.body.split('\n'), fills).map((paragraph) => (
              <BlankText key={paragraph.text} variant="readingLarge" {...paragraph} />
            ))}
          </Stack>
        )}
      </ScrollView>
      <Divider />
    </Stack>
  );
}
