import { PassageHeader } from './passage-header';
import type { Passage } from '../../../domain/content';
import { countWords } from '../../../domain/markup';
import { Content, Divider, Stack } from '../../../ui/layout';
import { RichText } from '../../../ui/rich-text';
import { SPACING } from '../../../ui/tokens';

const WORDS_PER_MINUTE = 200;

interface ReadingPanelProps {
  passage: Passage;
  /** Set after answering. A panel that is not open then shows the paragraph that contains it. */
  evidence: string | null;
  isOpen: boolean;
  onToggle: () => void;
}

export function ReadingPanel({ passage, evidence, isOpen, onToggle }: ReadingPanelProps) {
  const paragraphs = passage.body.split('\n');
  const evidenceIndex = evidence ? paragraphs.findIndex((text) => text.includes(evidence)) : -1;
  const shownParagraphs = paragraphs
    .map((text, index) =>
      evidence && index === evidenceIndex ? text.split(evidence).join(`==${evidence}==`) : text,
    )
    .filter((_, index) => isOpen || index === evidenceIndex);
  const readingMinutes = Math.max(1, Math.round(countWords(passage.body) / WORDS_PER_MINUTE));
  const readingCaption = isOpen ? `Passage · ${readingMinutes} min read` : 'Passage hidden';
  const closedIcon = evidence ? 'chevrons-up-down' : 'chevron-down';

  return (
    <Stack background="surface">
      <Divider />
      <PassageHeader
        title={passage.title}
        caption={evidence ? `Evidence: paragraph ${evidenceIndex + 1}` : readingCaption}
        spokenText={shownParagraphs.join('\n') || null}
        toggleIcon={isOpen ? 'chevron-up' : closedIcon}
        isOpen={isOpen}
        onToggle={onToggle}
      />
      {shownParagraphs.length > 0 && (
        <Content gap="md" style={{ paddingBottom: SPACING.lg }}>
          {shownParagraphs.map((text) => (
            <RichText key={text} variant="readingLarge" text={text} />
          ))}
        </Content>
      )}
      <Divider />
    </Stack>
  );
}
