import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '../../common/services-context';
import { createRange } from '../../domain/collections';
import { useAppSelector } from '../../store/hooks';
import { Appear } from '../../ui/appear';
import { Icon } from '../../ui/icon';
import { Disc, Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const MAX_DOT_COUNT = 10;

/** Plays once Home is back in view after the goal was reached, and not on a later launch. */
function GoalHaptic({ isMet }: { isMet: boolean }) {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const wasMet = useRef(isMet);
  useEffect(() => {
    if (!isFocused) return;
    if (isMet && !wasMet.current) device.playHaptic('success');
    wasMet.current = isMet;
  }, [device, isMet, isFocused]);
  return null;
}

function GoalIndicator({ answeredCount }: { answeredCount: number }) {
  const { isNarrow } = useTheme();
  const goal = useAppSelector(({ settings }) => settings.dailyGoal);
  const isMet = answeredCount >= goal;
  const dotCount = Math.min(goal, MAX_DOT_COUNT);
  const filledCount = Math.floor((answeredCount / goal) * dotCount);
  return (
    <Stack
      accessible
      aria-label={`${answeredCount} of ${goal} questions today${isMet ? ', goal met' : ''}`}
      gap="xs"
    >
      <Row gap="sm">
        <Text variant="labelMedium">
          {answeredCount}/{goal}
        </Text>
        <Caption>{isMet ? 'Goal met' : 'questions today'}</Caption>
        {isMet && (
          <Appear motion="reward">
            <Icon name="check" color="success" size={16} />
          </Appear>
        )}
      </Row>
      <Row style={{ gap: isNarrow ? 3 : 5 }}>
        {createRange(dotCount).map((index) =>
          index < filledCount ? (
            <Disc key={index} size={14} background="primary" />
          ) : (
            <Disc key={index} size={14} outline="borderStrong" />
          ),
        )}
      </Row>
      <GoalHaptic isMet={isMet} />
    </Stack>
  );
}

export function HabitSummary({ answeredCount, streak }: { answeredCount: number; streak: number }) {
  return (
    <Row wrap gap="sm" justify="space-between">
      <GoalIndicator answeredCount={answeredCount} />
      <Row accessible aria-label={`${streak} day streak`} gap="xs">
        <Icon
          name="flame"
          size={26}
          color={streak > 0 ? 'groupStatement' : 'borderStrong'}
          fill={streak > 0 ? 'accent' : undefined}
        />
        <Text variant="titleLarge">{streak}</Text>
        <Caption>{'day\nstreak'}</Caption>
      </Row>
    </Row>
  );
}
