import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  createAnimatedComponent,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useServices } from '../../../common/services-context';
import { useRemainingMs } from '../../../common/test-timer';
import { SECOND_MS } from '../../../domain/calendar';
import { getWholeSeconds } from '../../../domain/countdown';
import { TIMED_MODE_RULES } from '../../../domain/session-modes';
import { announceMessage } from '../../../ui/announce';
import { formatCount } from '../../../ui/format';
import { Disc } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';

const WARNING_SECONDS = 10;
const SIZES = { regular: { diameter: 120, stroke: 8 }, compact: { diameter: 64, stroke: 5 } };
const AnimatedCircle = createAnimatedComponent(Circle);

function getShare(remainingMs: number): number {
  return Math.max(0, remainingMs) / TIMED_MODE_RULES.challenge.timeLimitMs;
}

interface CountdownRingProps {
  sessionId: string;
  isRunning: boolean;
  isCompact: boolean;
}

export function CountdownRing({ sessionId, isRunning, isCompact }: CountdownRingProps) {
  const { colors } = useTheme();
  const { device } = useServices();
  const remainingMs = useRemainingMs(sessionId);
  const seconds = getWholeSeconds(remainingMs);
  const { diameter, stroke } = SIZES[isCompact ? 'compact' : 'regular'];
  const radius = (diameter - stroke) / 2;
  const circumference = 2 * Math.PI * radius;
  const share = useSharedValue(getShare(remainingMs));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - share.get()),
  }));

  // Drains towards the next tick. With reduce-motion on, Reanimated jumps there instead.
  useEffect(() => {
    const timing = { duration: SECOND_MS, easing: Easing.linear };
    share.set(
      isRunning ? withTiming(getShare(remainingMs - SECOND_MS), timing) : getShare(remainingMs),
    );
  }, [share, isRunning, remainingMs]);

  const isWarning = isRunning && seconds <= WARNING_SECONDS;
  useEffect(() => {
    if (!isWarning) return;
    device.playHaptic('light');
    announceMessage(`${WARNING_SECONDS} seconds left`);
  }, [device, isWarning]);

  const circle = {
    cx: diameter / 2,
    cy: diameter / 2,
    r: radius,
    strokeWidth: stroke,
    fill: 'none',
  };
  return (
    <Disc
      accessible
      role="timer"
      aria-label={`${formatCount(seconds, 'second')} left`}
      size={diameter}
    >
      <Svg
        width={diameter}
        height={diameter}
        style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}
      >
        <Circle {...circle} stroke={colors.trackOnEmphasis} />
        {remainingMs > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <Text variant={isCompact ? 'titleMedium' : 'displayMedium'} color="onEmphasis">
        {seconds}
      </Text>
      {!isCompact && (
        <Text variant="caption" color="onEmphasisSecondary">
          seconds
        </Text>
      )}
    </Disc>
  );
}
