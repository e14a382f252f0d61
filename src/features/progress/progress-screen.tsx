import { useDeferredValue } from 'react';

import { AccuracySection } from './accuracy-section';
import { ActivitySection } from './activity-section';
import { BadgesSection } from './badges-section';
import { DistractorSection } from './distractor-section';
import { HistorySection } from './history-section';
import { PaceSection } from './pace-section';
import { StreakCard } from './streak-card';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import type { ProgressOverview } from '../../db/overviews';
import { getAccuracy, sumAccuracyCounts } from '../../domain/accuracy';
import { SECOND_MS } from '../../domain/calendar';
import { useGetCoachingOverviewQuery, useGetProgressOverviewQuery } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { formatNumber } from '../../ui/format';
import { Content, Divider, Stack } from '../../ui/layout';
import { Statistics } from '../../ui/statistics';

function listTotals({ totals: { answerCount, timeMs }, sections }: ProgressOverview) {
  const hasAnswers = answerCount > 0;
  return [
    { value: formatNumber(answerCount), label: 'answered' },
    { value: hasAnswers ? `${getAccuracy(sumAccuracyCounts(sections))}%` : '–', label: 'correct' },
    {
      value: hasAnswers ? `${Math.round(timeMs / answerCount / SECOND_MS)} sec` : '–',
      label: 'per question',
    },
  ];
}

function Coaching({ today }: { today: string }) {
  const query = useGetCoachingOverviewQuery(today);
  if (!query.data) return <QueryStatus queries={[query]} />;
  const { distractorStats, meanSeconds, groupPaces, recentTests } = query.data;
  return (
    <>
      <DistractorSection stats={distractorStats} />
      <PaceSection meanSeconds={meanSeconds} groupPaces={groupPaces} />
      <HistorySection tests={recentTests} />
    </>
  );
}

export function ProgressScreen() {
  const navigation = useAppNavigation();
  const today = useAppSelector(({ day }) => day.date);
  const query = useGetProgressOverviewQuery(today);
  const overview = query.data;
  // The sections below the first screenful are drawn after it has been painted.
  const deferredOverview = useDeferredValue(overview, undefined);
  const footer = overview?.totals.answerCount === 0 && (
    <Footer>
      <Button label="Start a quiz" onPress={() => navigation.navigate('QuizSetup')} />
    </Footer>
  );

  return (
    <Screen header={<BackBar title="Progress" />} footer={footer}>
      {overview ? (
        <Content gap="xxl">
          <Stack gap="lg">
            <StreakCard overview={overview} />
            <Statistics items={listTotals(overview)} />
            <Divider />
          </Stack>
          <ActivitySection days={overview.days} />
          {deferredOverview && (
            <>
              <AccuracySection sections={deferredOverview.sections} />
              <Coaching today={today} />
              <BadgesSection
                earnedBadges={deferredOverview.earnedBadges}
                lockedBadges={deferredOverview.lockedBadges}
              />
            </>
          )}
        </Content>
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
