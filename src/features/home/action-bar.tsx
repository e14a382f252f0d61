import type { ReactNode } from 'react';

import { describeProgress } from './unfinished-sessions';
import { useAppNavigation } from '../../common/routes';
import { useRemainingMs } from '../../common/test-timer';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { HomeOverview } from '../../db/overviews';
import { isTestMode, MODE_TITLES, SMART_QUESTION_COUNT } from '../../domain/session-modes';
import { useAppSelector } from '../../store/hooks';
import { resumeSession } from '../../store/session-thunks';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { formatCountdown } from '../../ui/format';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

interface BarProps {
  title: string;
  detail: ReactNode;
  actionLabel: string;
  onAction: () => void;
  isUrgent?: boolean;
}

function Bar({ title, detail, actionLabel, onAction, isUrgent }: BarProps) {
  return (
    <Footer isRounded background={isUrgent ? 'surfaceEmphasis' : 'surfaceMuted'}>
      <Row gap="md">
        <Stack fill accessible>
          <Text variant="button" color={isUrgent ? 'onEmphasis' : 'textPrimary'}>
            {title}
          </Text>
          <Text variant="caption" color={isUrgent ? 'onEmphasisSecondary' : 'textSecondary'}>
            {detail}
          </Text>
        </Stack>
        <Button
          isCompact
          variant={isUrgent ? 'accent' : 'primary'}
          label={actionLabel}
          onPress={onAction}
        />
      </Row>
    </Footer>
  );
}

function TimeLeft({ sessionId }: { sessionId: string }) {
  return `${formatCountdown(useRemainingMs(sessionId))} left · `;
}

export function hasNoAttempts({ sections }: HomeOverview): boolean {
  return sections.every(({ attemptedCount }) => attemptedCount === 0);
}

/** Offers the first that applies: resume, a first method, the goal, mistakes, smart practice. */
export function ActionBar({ overview }: { overview: HomeOverview }) {
  const navigation = useAppNavigation();
  const { launchSession, openSession } = useSessionLauncher();
  const today = useAppSelector(({ day }) => day.date);
  const remainingCount =
    useAppSelector(({ settings }) => settings.dailyGoal) - overview.answeredTodayCount;
  const {
    unfinishedSessions,
    mistakeCount,
    sections: [firstSection],
  } = overview;
  const resumable =
    unfinishedSessions.find(({ mode }) => isTestMode(mode)) ??
    unfinishedSessions.find(({ startedDate }) => startedDate === today);

  if (resumable) {
    return (
      <Bar
        isUrgent
        title={`${MODE_TITLES[resumable.mode]} in progress`}
        detail={
          <>
            {isTestMode(resumable.mode) && <TimeLeft sessionId={resumable.id} />}
            {describeProgress(resumable)}
          </>
        }
        actionLabel="Resume"
        onAction={() => openSession(resumeSession(resumable.id))}
      />
    );
  }
  if (hasNoAttempts(overview) && firstSection) {
    return (
      <Bar
        title="New here? Begin with a method"
        detail={`${firstSection.title} · 3 worked examples`}
        actionLabel="Start"
        onAction={() => navigation.navigate('SectionDetail', { sectionId: firstSection.id })}
      />
    );
  }
  if (remainingCount <= 0 && mistakeCount > 0) {
    return (
      <Bar
        title="Clear your mistakes"
        detail={`${mistakeCount} waiting for another try`}
        actionLabel="Review"
        onAction={() => navigation.navigate('Review')}
      />
    );
  }
  return (
    <Bar
      title={
        remainingCount > 0 ? `${remainingCount} more to reach your goal` : 'Goal met. Keep going?'
      }
      detail={`Smart practice · ${SMART_QUESTION_COUNT} questions`}
      actionLabel="Start"
      onAction={() => launchSession({ kind: 'smart' })}
    />
  );
}
