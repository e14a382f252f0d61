import type { Draft } from '../../../domain/answer';
import type { TwoBlankQuestion } from '../../../domain/content';
import { ChoiceCard, RadioMark } from '../../../ui/choice';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

/** The longest word that fits a half-width column, on a narrow and on a regular phone. */
const MAX_COLUMN_WORD_LENGTH = { narrow: 9, regular: 13 };

interface TwoBlankInputProps {
  question: TwoBlankQuestion;
  draft: Draft | null;
  onChange: (draft: Draft) => void;
}

export function TwoBlankInput({ question, draft, onChange }: TwoBlankInputProps) {
  const { isLargeText, isNarrow } = useTheme();
  const choices = Array.isArray(draft) ? draft : [null, null];
  const maxWordLength = MAX_COLUMN_WORD_LENGTH[isNarrow ? 'narrow' : 'regular'];
  const words = question.blankOptions.flat().flatMap((option) => option.split(/[ -]/));
  const isStacked = isLargeText || words.some(({ length }) => length > maxWordLength);

  return (
    <Stack gap="md" style={{ flexDirection: isStacked ? 'column' : 'row' }}>
      {question.blankOptions.map((options, blankIndex) => (
        <Stack
          key={blankIndex}
          role="radiogroup"
          aria-label={`Blank ${blankIndex + 1}`}
          gap="sm"
          fill={!isStacked}
        >
          <Text variant="labelMedium" color="textSecondary">
            Blank {blankIndex + 1}
          </Text>
          {options.map((option, optionIndex) => (
            <ChoiceCard
              key={option}
              label={`Blank ${blankIndex + 1}: ${option}`}
              isSelected={choices[blankIndex] === optionIndex}
              onPress={() =>
                onChange(
                  choices.map((choice, index) => (index === blankIndex ? optionIndex : choice)),
                )
              }
            >
              <Row gap="sm">
                <RadioMark isSelected={choices[blankIndex] === optionIndex} />
                <Text fill variant="readingMedium">
                  {option}
                </Text>
              </Row>
            </ChoiceCard>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}
