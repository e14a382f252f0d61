import { ScoreBlock } from './score-block';
import { getPercentage } from '../../../domain/accuracy';
import {
  countCorrect,
  getOutcome,
  getTimeUsedMs,
  hasTestExpired,
  sumPoints,
  type Session,
} from '../../../domain/session';
import { useGetBestChallengePointsQuery } from '../../../store/api';
import { formatMinutes } from '../../../ui/format';
import { Divider, EmphasisHeader } from '../../../ui/layout';
import { Statistics } from '../../../ui/statistics';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

function describeScore(session: Session): string {
  if (hasTestExpired(session)) return 'Time ran out, so the test was submitted for you.';
  const outcomes = session.items.map(getOutcome);
  const wrongCount = outcomes.filter((outcome) => outcome === 'wrong').length;
  const unansweredCount = outcomes.filter((outcome) => outcome === 'unanswered').length;
  if (unansweredCount > 0) return `${wrongCount} wrong and ${unansweredCount} unanswered.`;
  return wrongCount === 0 ? 'Every answer correct.' : `${wrongCount} wrong,\nnow in My Mistakes.`;
}

function PersonalBest({ session }: { session: Session }) {
  const { data: otherBest } = useGetBestChallengePointsQuery(session.id);
  const getMessage = () => {
    if (otherBest === undefined) return ' ';
    if (otherBest === null) return 'Your first Challenge: this is the score to beat.';
    return sumPoints(session.items) > otherBest
      ? `New personal best, up from ${otherBest}.`
      : `Your personal best is ${otherBest}.`;
  };
  return <Text color="onEmphasisSecondary">{getMessage()}</Text>;
}

export function ScoreHeader({ session }: { session: Session }) {
  const { isNarrow } = useTheme();
  const { items, mode } = session;
  const correctCount = countCorrect(items);
  const timeUsedMs = getTimeUsedMs(session);
  const percentage = { value: `${getPercentage(correctCount, items.length)}%`, label: 'correct' };
  const timeUsed = { value: formatMinutes(timeUsedMs), label: 'time used' };
  const statistics =
    mode === 'challenge'
      ? [{ value: `${correctCount}/${items.length}`, label: 'score' }, percentage, timeUsed]
      : [
          percentage,
          timeUsed,
          { value: formatMinutes(timeUsedMs / items.length), label: 'per question' },
        ];

  return (
    <EmphasisHeader gap="lg">
      <ScoreBlock session={session} wideCellSize={isNarrow ? 23 : 28} isAnimated>
        {mode === 'challenge' ? (
          <PersonalBest session={session} />
        ) : (
          <Text color="onEmphasisSecondary">{describeScore(session)}</Text>
        )}
      </ScoreBlock>
      <Divider color="trackOnEmphasis" />
      <Statistics items={statistics} isOnEmphasis />
    </EmphasisHeader>
  );
}
