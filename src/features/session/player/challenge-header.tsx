import { useWindowDimensions } from 'react-native';

import { CountdownRing } from './countdown-ring';
import type { Player } from './use-player';
import { useAppNavigation } from '../../../common/routes';
import { useRemainingMs } from '../../../common/test-timer';
import { countWords } from '../../../domain/markup';
import { getQuestionText } from '../../../domain/question-text';
import { getChallengePoints, getOutcome, sumPoints } from '../../../domain/session';
import type { ColorToken } from '../../../ui/colors';
import { Disc, EmphasisHeader, Row, Stack } from '../../../ui/layout';
import { OutcomeMarker } from '../../../ui/outcome-marker';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { TopBar } from '../../../ui/top-bar';
import { QuestionActions } from '../question/question-actions';

/** The full scoreboard leaves room for a question of this length, on a window of this height. */
const FULL_SCOREBOARD_LIMITS = { maxWordCount: 40, minWindowHeight: 760 };

export function ChallengeHeader({ player: { session, question, item } }: { player: Player }) {
  const navigation = useAppNavigation();
  return (
    <TopBar
      exit="close"
      onExit={() => navigation.goBack()}
      title={`Round ${session.currentIndex + 1} of ${session.items.length}`}
      titleVariant="button"
      color="onEmphasis"
      actions={
        <QuestionActions
          question={question}
          draft={item.draft}
          isRevealed={item.attempt !== null}
          color="onEmphasis"
        />
      }
    />
  );
}

function Score({ value, label, color }: { value: string; label: string; color: ColorToken }) {
  return (
    <Stack fill accessible align="center">
      <Text variant="titleMedium" color={color}>
        {value}
      </Text>
      <Text variant="caption" align="center" color="onEmphasisSecondary">
        {label}
      </Text>
    </Stack>
  );
}

function PointsOnOffer({ sessionId }: { sessionId: string }) {
  const points = getChallengePoints(useRemainingMs(sessionId));
  return <Score value={`+${points}`} label="if correct" color="accent" />;
}

export function ChallengeScoreboard({ player: { session, question, item } }: { player: Player }) {
  const { height } = useWindowDimensions();
  const { isLargeText } = useTheme();
  const isCompact =
    isLargeText ||
    height < FULL_SCOREBOARD_LIMITS.minWindowHeight ||
    countWords(getQuestionText(question)) > FULL_SCOREBOARD_LIMITS.maxWordCount;

  return (
    <EmphasisHeader gap="lg">
      <Row>
        <Score value={String(sumPoints(session.items))} label="points so far" color="onEmphasis" />
        <CountdownRing
          key={question.id}
          sessionId={session.id}
          isRunning={!item.attempt}
          isCompact={isCompact}
        />
        {item.attempt ? (
          <Score value={`+${item.attempt.points}`} label="this round" color="accent" />
        ) : (
          <PointsOnOffer sessionId={session.id} />
        )}
      </Row>
      {!isCompact && (
        <Row aria-hidden gap="sm" justify="center">
          {session.items.map((round) =>
            round.attempt ? (
              <OutcomeMarker
                key={round.questionId}
                outcome={getOutcome(round)}
                size={20}
                isOnEmphasis
              />
            ) : (
              <Disc
                key={round.questionId}
                size={20}
                outline={round === item ? 'accent' : 'onEmphasisSecondary'}
              />
            ),
          )}
        </Row>
      )}
    </EmphasisHeader>
  );
}
