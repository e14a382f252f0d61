import type { ProgressOverview } from '../../db/overviews';
import { formatCount, formatDate } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Disc, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const WEEK_LENGTH = 7;

export function StreakCard({
  overview: { streak, bestStreak, days },
}: {
  overview: ProgressOverview;
}) {
  const { isNarrow, isLargeText } = useTheme();
  const best = `Best streak: ${formatCount(bestStreak, 'day')}`;
  return (
    <Stack background="accent" radius="lg" padding="lg" gap="sm">
      <Row accessible aria-label={`${streak} day streak. ${best}`} gap="md">
        <Stack>
          <Text variant="displayLarge" color="onAccent">
            {streak}
          </Text>
        </Stack>
        <Stack fill>
          <Text variant="labelLarge" color="onAccent">
            day streak
          </Text>
          <Text color="onAccent">{best}</Text>
        </Stack>
      </Row>
      <Row justify="space-between">
        {days.slice(-WEEK_LENGTH).map(({ date, answeredCount }, index) => {
          const weekday = formatDate(date, 'weekday');
          const isActive = answeredCount > 0;
          return (
            <Stack
              key={date}
              accessible
              aria-label={`${weekday}, ${formatCount(answeredCount, 'answer')}`}
              align="center"
              gap="xs"
            >
              <Disc
                size={isNarrow ? 28 : 32}
                outline="onAccent"
                background={isActive ? 'onAccent' : undefined}
              >
                {isActive && <Icon name="check" color="accent" size={16} />}
              </Disc>
              <Text variant="labelSmall" color="onAccent">
                {index === WEEK_LENGTH - 1 && !isLargeText ? 'Today' : weekday[0]}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Stack>
  );
}
