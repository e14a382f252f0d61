import { ColumnChart } from './column-chart';
import { PastSessionRow } from './past-session-row';
import { ProgressSection } from './progress-section';
import { useAppNavigation } from '../../common/routes';
import type { PastSession } from '../../db/sessions';
import { getPercentage } from '../../domain/accuracy';
import { formatCount, formatDate } from '../../ui/format';
import { Divider, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

const LISTED_TEST_COUNT = 3;

function getScorePercentage({ score, questionCount }: PastSession): number {
  return getPercentage(score, questionCount);
}

function describeTrend([latest, previous]: PastSession[]): string {
  if (!latest) return 'Sit a Mock Test or an Exam to see your score trend.';
  if (!previous) return 'Sit another test to see your score trend.';
  const change = getScorePercentage(latest) - getScorePercentage(previous);
  if (change === 0) return 'Your latest score matches the one before.';
  return `Your latest score is ${change > 0 ? 'up' : 'down'} ${formatCount(Math.abs(change), 'point')} on the one before.`;
}

/** `tests` is newest first. */
export function HistorySection({ tests }: { tests: PastSession[] }) {
  const navigation = useAppNavigation();
  const [latest] = tests;
  const oldestFirst = [...tests].reverse();
  const [oldest] = oldestFirst;
  return (
    <ProgressSection title="Past tests" caption={describeTrend(tests)}>
      {latest && oldest && latest !== oldest && (
        <ColumnChart
          label={`Test scores, oldest first: ${oldestFirst.map((test) => `${getScorePercentage(test)}%`).join(', ')}`}
          bars={oldestFirst.map((test) => ({
            value: getScorePercentage(test),
            color: test === latest ? 'primary' : 'borderStrong',
          }))}
          barWidth={14}
          ticks={[0, 50, 100]}
          xLabels={[formatDate(oldest.startedDate), formatDate(latest.startedDate)]}
        />
      )}
      <Stack>
        {tests.slice(0, LISTED_TEST_COUNT).map((test) => (
          <PastSessionRow key={test.id} session={test} />
        ))}
        <Divider />
        <ListRow
          icon="history"
          title="All results"
          detail="Tests and sets"
          onPress={() => navigation.navigate('History')}
        />
      </Stack>
    </ProgressSection>
  );
}
