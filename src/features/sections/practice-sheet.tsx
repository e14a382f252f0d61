import { useState } from 'react';

import { DifficultyBars } from './difficulty-bars';
import { useSection } from '../../common/section-label';
import { DIFFICULTIES, type Difficulty } from '../../domain/content';
import { PRACTICE_QUESTION_COUNT } from '../../domain/session-modes';
import { BottomSheet } from '../../ui/bottom-sheet';
import { Button } from '../../ui/button';
import { ChoiceCard, RadioMark } from '../../ui/choice';
import { DIFFICULTY_TITLES, formatCount } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Row, Stack } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';

interface PracticeSheetProps {
  sectionId: string;
  progress: { difficulty: Difficulty; questionCount: number; attemptedCount: number }[];
  onStart: (difficulty: Difficulty) => void;
  onClose: () => void;
}

export function PracticeSheet({ sectionId, progress, onStart, onClose }: PracticeSheetProps) {
  const { title, group } = useSection(sectionId);
  const countUnseen = (difficulty: Difficulty) => {
    const counts = progress.find((entry) => entry.difficulty === difficulty);
    return counts ? counts.questionCount - counts.attemptedCount : 0;
  };
  const [selected, setSelected] = useState(
    DIFFICULTIES.find((difficulty) => countUnseen(difficulty) > 0) ?? 'hard',
  );

  return (
    <BottomSheet
      onClose={onClose}
      actions={<Button label="Start practice" onPress={() => onStart(selected)} />}
    >
      <Stack>
        <Heading>Practise {title}</Heading>
        <Text color="textSecondary">
          {PRACTICE_QUESTION_COUNT} questions, each with an explanation.
        </Text>
      </Stack>
      <Stack role="radiogroup" aria-label="Difficulty" gap="sm">
        {DIFFICULTIES.map((difficulty) => {
          const unseenCount = countUnseen(difficulty);
          const detail =
            unseenCount > 0
              ? `${formatCount(unseenCount, 'new question')} left`
              : 'All seen; the oldest come back first';
          return (
            <ChoiceCard
              key={difficulty}
              label={`${DIFFICULTY_TITLES[difficulty]}, ${detail}`}
              isSelected={difficulty === selected}
              onPress={() => setSelected(difficulty)}
            >
              <Row gap="md">
                <DifficultyBars difficulty={difficulty} color={GROUP_STYLES[group].color} />
                <Stack fill>
                  <Text variant="labelLarge">{DIFFICULTY_TITLES[difficulty]}</Text>
                  <Caption>{detail}</Caption>
                </Stack>
                <RadioMark isSelected={difficulty === selected} />
              </Row>
            </ChoiceCard>
          );
        })}
      </Stack>
    </BottomSheet>
  );
}
