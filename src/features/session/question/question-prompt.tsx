import { BlankText, type BlankFill } from './blank-text';
import { useSection } from '../../../common/section-label';
import type { Draft } from '../../../domain/answer';
import type { Question } from '../../../domain/content';
import { BLANK, countWords } from '../../../domain/markup';
import { listOptionGroups } from '../../../domain/question-text';
import { Stack } from '../../../ui/layout';
import { LabelledLine, Paragraphs } from '../../../ui/paragraphs';
import { RichText } from '../../../ui/rich-text';
import { Caption } from '../../../ui/text';

/** Analogies and single words are set as a headline. */
const HEADLINE_MAX_WORD_COUNT = 4;
/** A sentence up to this length is set larger than a paragraph. */
const DISPLAY_MAX_WORD_COUNT = 30;

interface QuestionPromptProps {
  question: Question;
  draft: Draft | null;
  isRevealed: boolean;
}

function listBlankFills({ question, draft, isRevealed }: QuestionPromptProps): BlankFill[] {
  const optionGroups = listOptionGroups(question);
  const shownOptions = [isRevealed ? question.correct : draft].flat();
  return optionGroups.map((options, blankIndex) => ({
    tone: isRevealed ? 'correct' : 'current',
    number: optionGroups.length > 1 && !isRevealed ? blankIndex + 1 : undefined,
    // A missing sentence is filled in only at the end, so that the options do not move.
    word:
      isRevealed || question.sectionId !== 'para_completion'
        ? options[shownOptions[blankIndex] ?? -1]
        : undefined,
  }));
}

function Stimulus(props: QuestionPromptProps) {
  const { stimulus, sectionId } = props.question;
  const wordCount = countWords(stimulus);
  if (stimulus.includes(BLANK)) {
    const variant = wordCount <= DISPLAY_MAX_WORD_COUNT ? 'readingDisplay' : 'readingLarge';
    return <BlankText text={stimulus} variant={variant} fills={listBlankFills(props)} />;
  }
  if (sectionId === 'analogies' || wordCount <= HEADLINE_MAX_WORD_COUNT) {
    return <RichText variant="titleLarge" text={stimulus} />;
  }
  return <Paragraphs text={stimulus} />;
}

/** Everything above the options: directions, stimulus, statements and stem. */
export function QuestionPrompt(props: QuestionPromptProps) {
  const { question } = props;
  const { directions } = useSection(question.sectionId);
  const statements = question.type === 'single' ? question.statements : [];
  return (
    <Stack gap="md">
      {directions && <Caption>{directions}</Caption>}
      {question.stimulus !== '' && <Stimulus {...props} />}
      {statements.map(({ label, text }) => (
        <LabelledLine key={label} label={label} text={text} />
      ))}
      <RichText role="heading" variant="labelLarge" text={question.stem} />
    </Stack>
  );
}
