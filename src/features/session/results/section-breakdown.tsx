import { useState } from 'react';

import { groupBy, sumBy } from '../../../domain/collections';
import type { SectionGroup } from '../../../domain/content';
import { countCorrect, type SessionItem } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { Tile } from '../../../ui/artwork';
import { GROUP_STYLES } from '../../../ui/group-styles';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Heading, Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

interface SectionScore {
  title: string;
  correctCount: number;
  itemCount: number;
}

function GroupScore({ group, scores }: { group: SectionGroup; scores: SectionScore[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title: groupTitle, artwork, color } = GROUP_STYLES[group];
  const correctCount = sumBy(scores, (score) => score.correctCount);
  const itemCount = sumBy(scores, (score) => score.itemCount);
  const onlySection = scores.length === 1 ? scores[0] : undefined;
  const title = onlySection?.title ?? groupTitle;
  const label = `${title}, ${correctCount} of ${itemCount} correct`;
  const summary = (
    <Row gap="md" paddingVertical="md">
      <Tile name={artwork} size={36} />
      <Stack fill gap="xs">
        <Row gap="sm">
          <Text fill variant="labelLarge">
            {title}
          </Text>
          <Text variant="labelMedium">
            {correctCount}/{itemCount}
          </Text>
        </Row>
        <ProgressBar share={correctCount / itemCount} color={color} height={5} />
      </Stack>
      <Icon
        name={isOpen ? 'chevron-up' : 'chevron-down'}
        color={onlySection ? 'transparent' : 'textSecondary'}
        size={20}
      />
    </Row>
  );
  if (onlySection) {
    return (
      <Stack accessible aria-label={label}>
        {summary}
      </Stack>
    );
  }
  return (
    <>
      <Touchable aria-label={label} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        {summary}
      </Touchable>
      {isOpen &&
        scores.map((score) => (
          <Row
            key={score.title}
            accessible
            gap="sm"
            paddingVertical="xs"
            style={{ paddingLeft: 48, paddingRight: 32 }}
          >
            <Text fill>{score.title}</Text>
            <Text>
              {score.correctCount}/{score.itemCount}
            </Text>
          </Row>
        ))}
    </>
  );
}

export function SectionBreakdown({ items }: { items: SessionItem[] }) {
  const sections = useAppSelector((state) => state.sections);
  const questions = useAppSelector(({ sessions }) => sessions.questions);
  const itemsBySection = groupBy(items, ({ questionId }) => questions[questionId]?.sectionId);
  const scores = sections.flatMap(({ id, title, group }) => {
    const sectionItems = itemsBySection.get(id);
    return sectionItems
      ? { title, group, correctCount: countCorrect(sectionItems), itemCount: sectionItems.length }
      : [];
  });
  return (
    <Stack>
      <Heading>By section</Heading>
      {[...groupBy(scores, ({ group }) => group)].map(([group, groupScores]) => (
        <GroupScore key={group} group={group} scores={groupScores} />
      ))}
    </Stack>
  );
}
