import { ColumnChart } from './column-chart';
import { ProgressSection } from './progress-section';
import type { ProgressOverview } from '../../db/overviews';
import { getItemAt } from '../../domain/collections';
import { useAppSelector } from '../../store/hooks';
import { formatCount, formatDate } from '../../ui/format';

const TICK_STEP_UNIT = 10;

export function ActivitySection({ days }: Pick<ProgressOverview, 'days'>) {
  const goal = useAppSelector(({ settings }) => settings.dailyGoal);
  const activeDays = days.filter(({ answeredCount }) => answeredCount > 0);
  const goalDayCount = days.filter(({ answeredCount }) => answeredCount >= goal).length;
  const highestCount = Math.max(goal, ...days.map(({ answeredCount }) => answeredCount));
  const tickStep = Math.ceil(highestCount / 3 / TICK_STEP_UNIT) * TICK_STEP_UNIT;
  const values = activeDays.map(
    ({ date, answeredCount }) => `${formatDate(date)}: ${answeredCount}`,
  );
  const caption =
    activeDays.length === 0
      ? 'Your daily answers will appear here.'
      : `Goal met on ${formatCount(goalDayCount, 'day')}. The dashed line is your goal.`;

  return (
    <ProgressSection title={`Last ${days.length} days`} caption={caption}>
      <ColumnChart
        label={`Answers each day. ${values.join(', ') || 'None yet'}`}
        bars={days.map(({ answeredCount }) => ({
          value: answeredCount,
          color: answeredCount >= goal ? 'primary' : 'borderStrong',
        }))}
        barWidth={7.5}
        ticks={[0, tickStep, 2 * tickStep, 3 * tickStep]}
        referenceValue={goal}
        xLabels={[
          formatDate(getItemAt(days, 0).date),
          formatDate(getItemAt(days, days.length / 2).date),
          'Today',
        ]}
      />
    </ProgressSection>
  );
}
