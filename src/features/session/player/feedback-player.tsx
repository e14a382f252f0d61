import { useDeferredValue, useEffect, useRef } from 'react';

import { ChallengeHeader, ChallengeScoreboard } from './challenge-header';
import { CheckFooter } from './check-footer';
import { LeaveGuard } from './leave-guard';
import { StrikeHint } from './strike-hint';
import { usePlayer, type PlayedSession, type Player } from './use-player';
import { VerdictBar } from './verdict-bar';
import { useAppNavigation } from '../../../common/routes';
import { EMPHASIS_TOP, Screen } from '../../../common/screen';
import { SectionLabel } from '../../../common/section-label';
import { useServices } from '../../../common/services-context';
import { DAILY_TITLES } from '../../../domain/daily';
import type { SessionItem } from '../../../domain/session';
import { isOneQuestionMode, MODE_TITLES } from '../../../domain/session-modes';
import { DIFFICULTY_TITLES } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { LimitedFontScale } from '../../../ui/theme';
import { StepProgress, TopBar } from '../../../ui/top-bar';
import { QuestionActions } from '../question/question-actions';
import { QuestionView } from '../question/question-view';
import { useClozeWords } from '../question/use-cloze-words';
import { usePassageToggle } from '../question/use-passage-toggle';

const DAILY_STYLES = {
  am: { title: DAILY_TITLES.am, background: 'accent', text: 'onAccent' },
  pm: { title: DAILY_TITLES.pm, background: 'accentEvening', text: 'onEmphasis' },
} as const;

/** Plays a haptic when an item is graded, but not for one that was graded before it was opened. */
function useVerdictHaptic({ attempt }: SessionItem): void {
  const { device } = useServices();
  const initialAttempt = useRef(attempt);
  useEffect(() => {
    if (attempt && attempt !== initialAttempt.current) {
      device.playHaptic(attempt.isCorrect ? 'success' : 'warning');
    }
  }, [device, attempt]);
}

function PlayerHeader({ player }: { player: Player }) {
  const navigation = useAppNavigation();
  const { session, question, item } = player;
  const daily = session.dailySlot ? DAILY_STYLES[session.dailySlot] : undefined;
  if (session.mode === 'challenge') return <ChallengeHeader player={player} />;
  const bar = {
    onExit: () => navigation.goBack(),
    actions: (
      <QuestionActions
        question={question}
        draft={item.draft}
        isRevealed={item.attempt !== null}
        color={daily?.text}
      />
    ),
  };
  if (isOneQuestionMode(session.mode)) {
    return (
      <TopBar {...bar} exit="back" title={daily?.title ?? MODE_TITLES.single} color={daily?.text} />
    );
  }
  return (
    <TopBar {...bar} exit="close">
      <StepProgress
        noun="Question"
        step={session.currentIndex + 1}
        stepCount={session.items.length}
      />
    </TopBar>
  );
}

function QuestionLabel({ player: { session, question } }: { player: Player }) {
  const { mode, reason, currentIndex, dailySlot } = session;
  const difficulty = DIFFICULTY_TITLES[question.difficulty];
  const isBrief = isOneQuestionMode(mode) || mode === 'challenge' || mode === 'smart';
  return (
    <Stack gap="md" paddingVertical={dailySlot || mode === 'challenge' ? 'sm' : 'none'}>
      {reason && currentIndex === 0 && <Notice tone="info" icon="sparkles" message={reason} />}
      <SectionLabel
        sectionId={question.sectionId}
        detail={isBrief ? difficulty : `${MODE_TITLES[mode]} · ${difficulty}`}
      />
    </Stack>
  );
}

function Verdict({
  player: { session, question, item, isLastItem, moveTo, sendEvent },
}: {
  player: Player;
}) {
  const navigation = useAppNavigation();
  const showResults = () => {
    sendEvent({ type: 'submitted' });
    navigation.replace('Results', { sessionId: session.id });
  };
  const getAction = () => {
    if (isOneQuestionMode(session.mode))
      return { actionLabel: 'Done', onAction: () => navigation.goBack() };
    if (isLastItem) return { actionLabel: 'See results', onAction: showResults };
    const actionLabel = session.mode === 'challenge' ? 'Next round' : 'Next';
    return { actionLabel, onAction: () => moveTo(session.currentIndex + 1) };
  };
  return <VerdictBar question={question} item={item} {...getAction()} />;
}

/** Plays every mode that shows the verdict and explanation after each answer. */
export function FeedbackPlayer({ session }: { session: PlayedSession }) {
  const player = usePlayer(session);
  const { question, item, inputHandlers } = player;
  const isRevealed = item.attempt !== null;
  const isChallenge = session.mode === 'challenge';
  // The verdict is painted first, and the longer feedback follows in the next render.
  const deferredAttempt = useDeferredValue(item.attempt);
  const showsFeedback = isRevealed && deferredAttempt === item.attempt;
  const passageToggle = usePassageToggle(question, showsFeedback);
  const clozeWords = useClozeWords(question.passageId, session.items);
  const hint = question.type === 'single' && !isChallenge && <StrikeHint />;
  const dailyTop = session.dailySlot ? DAILY_STYLES[session.dailySlot] : undefined;
  useVerdictHaptic(item);

  return (
    <Screen
      scrolls={false}
      hasHeaderDivider={showsFeedback}
      top={isChallenge ? EMPHASIS_TOP : dailyTop}
      header={<PlayerHeader player={player} />}
      footer={
        isRevealed ? (
          <Verdict player={player} />
        ) : (
          <CheckFooter player={player} passageToggle={passageToggle} />
        )
      }
    >
      {isChallenge && (
        <LimitedFontScale>
          <ChallengeScoreboard player={player} />
        </LimitedFontScale>
      )}
      <QuestionView
        question={question}
        item={item}
        label={<QuestionLabel player={player} />}
        input={showsFeedback ? null : { ...inputHandlers, footer: hint }}
        scrollsToFeedback
        passageToggle={passageToggle}
        clozeWords={clozeWords}
      />
      <LeaveGuard player={player} />
    </Screen>
  );
}
