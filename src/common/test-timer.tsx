import { MINUTE_MS } from '../domain/calendar';
import { useAppSelector } from '../store/hooks';
import { formatCountdown, formatDuration } from '../ui/format';
import { Icon } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { SPACING } from '../ui/tokens';

export const LOW_TIME_MS = 5 * MINUTE_MS;

/** Renders its caller on every tick, so call it only in the component that shows the time. */
export function useRemainingMs(sessionId: string): number {
  return useAppSelector(({ sessions }) => sessions.byId[sessionId]?.countdown?.remainingMs ?? 0);
}

export function TestTimer({ sessionId }: { sessionId: string }) {
  const remainingMs = useRemainingMs(sessionId);
  const isLow = remainingMs < LOW_TIME_MS;
  const color = isLow ? 'warning' : 'textPrimary';
  return (
    <Row
      accessible
      role="timer"
      aria-label={`${formatDuration(remainingMs)} left`}
      gap="sm"
      radius="full"
      background={isLow ? 'warningContainer' : 'surfaceMuted'}
      style={{
        minHeight: 36,
        minWidth: 92,
        paddingHorizontal: SPACING.md,
        alignSelf: 'flex-start',
      }}
    >
      <Icon name={isLow ? 'alarm-clock' : 'timer'} color={color} size={18} />
      <Text variant="button" color={color}>
        {formatCountdown(remainingMs)}
      </Text>
    </Row>
  );
}
