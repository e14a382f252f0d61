import { getOptionLetter, type Question } from '../../../domain/content';
import { getOutcome, type SessionItem } from '../../../domain/session';
import { useAnnouncement } from '../../../ui/announce';
import { Appear } from '../../../ui/appear';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { formatDuration } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';

function describeError(question: Question, { attempt }: SessionItem): string {
  const answer = [attempt?.answer ?? []].flat();
  const misplaced = answer.filter((option, index) => option !== [question.correct].flat()[index]);
  if (question.type === 'order' && misplaced.length === 2) {
    return `${misplaced.map(getOptionLetter).join(' and ')} are swapped`;
  }
  if (question.type === 'two_blank' && misplaced.length === 1) return 'Both blanks must be right';
  return 'Added to My Mistakes';
}

function getVerdict(question: Question, item: SessionItem) {
  const outcome = getOutcome(item);
  if (outcome === 'timed_out') return { title: 'Time’s up', detail: 'Counted as wrong' };
  if (outcome !== 'correct') return { title: 'Not quite', detail: describeError(question, item) };
  const points = item.attempt?.points;
  return {
    title: 'Correct',
    detail: points ? `${points} points` : `Answered in ${formatDuration(item.timeMs)}`,
  };
}

interface VerdictBarProps {
  question: Question;
  item: SessionItem;
  actionLabel: string;
  onAction: () => void;
}

export function VerdictBar({ question, item, actionLabel, onAction }: VerdictBarProps) {
  const { title, detail } = getVerdict(question, item);
  const color = item.attempt?.isCorrect ? 'success' : 'error';
  useAnnouncement(`${title}. ${detail}.`);
  return (
    <Footer background={`${color}Container`}>
      <Appear motion="verdict">
        <Row gap="md">
          <Stack fill>
            <Text variant="titleMedium" color={color}>
              {title}
            </Text>
            <Caption>{detail}</Caption>
          </Stack>
          <Stack style={{ minWidth: 128, maxWidth: '50%' }}>
            <Button label={actionLabel} onPress={onAction} />
          </Stack>
        </Row>
      </Appear>
    </Footer>
  );
}
