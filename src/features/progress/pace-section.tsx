import { ProgressSection } from './progress-section';
import { RowChart } from './row-chart';
import type { CoachingOverview } from '../../db/overviews';
import { getSecondsPerQuestion } from '../../domain/session-modes';
import { formatCount } from '../../ui/format';
import { GROUP_STYLES } from '../../ui/group-styles';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

const MOCK_SECONDS = getSecondsPerQuestion('mock');
const EXAM_SECONDS = getSecondsPerQuestion('exam');

function comparePace(seconds: number, title: string, targetSeconds: number): string {
  const relation =
    seconds <= targetSeconds ? 'Inside' : `${formatCount(seconds - targetSeconds, 'second')} over`;
  return `${relation} ${title} pace (${targetSeconds}).`;
}

export function PaceSection({
  meanSeconds,
  groupPaces,
}: Pick<CoachingOverview, 'meanSeconds' | 'groupPaces'>) {
  if (meanSeconds === null) return null;
  return (
    <ProgressSection title="Pace" caption="Average seconds per question, in your recent answers">
      <Row accessible gap="md">
        <Stack>
          <Text variant="displayMedium">{meanSeconds}</Text>
        </Stack>
        <Text fill color="textSecondary">
          {`${comparePace(meanSeconds, 'Mock Test', MOCK_SECONDS)}\n${comparePace(meanSeconds, 'Exam', EXAM_SECONDS)}`}
        </Text>
      </Row>
      <RowChart
        maxValue={Math.max(MOCK_SECONDS, ...groupPaces.map((pace) => pace.meanSeconds ?? 0))}
        reference={{ value: EXAM_SECONDS, label: 'Exam pace' }}
        rows={groupPaces.map(({ group, meanSeconds: value }) => ({
          label: GROUP_STYLES[group].title,
          value,
          valueText: `${value} s`,
          color: GROUP_STYLES[group].color,
        }))}
      />
    </ProgressSection>
  );
}
