import { ActionBar, hasNoAttempts } from './action-bar';
import { DailyQuestionCard } from './daily-question-card';
import { HabitSummary } from './habit-summary';
import { SectionsCard } from './sections-card';
import { TimedModesCard } from './timed-modes-card';
import { UnfinishedSessions } from './unfinished-sessions';
import { BadgeSheet } from '../../common/badge-sheet';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { Screen } from '../../common/screen';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { DailyCard } from '../../db/daily';
import type { HomeOverview } from '../../db/overviews';
import { getAccuracy, sumAccuracyCounts } from '../../domain/accuracy';
import { BADGE_IDS } from '../../domain/badges';
import { DECK_IDS } from '../../domain/content';
import { EVENING_START_HOUR, getOpenSlot, listOpenSlots } from '../../domain/daily';
import { useGetHomeOverviewQuery, useListDailyCardsQuery } from '../../store/api';
import { useAppSelector } from '../../store/hooks';
import { openDailySession } from '../../store/session-thunks';
import { IconButton } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Content, Divider, Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Heading } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { ICON_BUTTON_INSET } from '../../ui/top-bar';

function getGreeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

function HomeHeader({ title }: { title: string }) {
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText } = useTheme();
  return (
    <Content paddingVertical="xs" style={{ paddingRight: SPACING.xl - ICON_BUTTON_INSET }}>
      <Row>
        <Heading fill variant={isNarrow && isLargeText ? 'titleMedium' : 'titleLarge'}>
          {title}
        </Heading>
        <IconButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
    </Content>
  );
}

function DailyQuestions({ cards, hour }: { cards: DailyCard[]; hour: number }) {
  const { openSession } = useSessionLauncher();
  const card = cards.find(({ slot }) => slot === getOpenSlot(hour));
  const isMorningWaiting = cards.some(
    (other) => other !== card && other.slot === 'am' && other.isCorrect === null,
  );
  return (
    <Stack>
      {card && (
        <DailyQuestionCard card={card} onPress={() => openSession(openDailySession(card.slot))} />
      )}
      {isMorningWaiting && (
        <ListRow
          icon="sunrise"
          title="This morning’s question"
          value="Answer"
          onPress={() => openSession(openDailySession('am'))}
        />
      )}
    </Stack>
  );
}

function Destinations({ overview }: { overview: HomeOverview }) {
  const navigation = useAppNavigation();
  const { mistakeCount, dueCardCount, sections, unfinishedSessions } = overview;
  const isNew = hasNoAttempts(overview);
  const noMistakes = isNew ? 'No mistakes yet' : 'No mistakes';
  return (
    <Stack>
      <ListRow
        icon="rotate-ccw"
        title="Review"
        detail={mistakeCount > 0 ? formatCount(mistakeCount, 'mistake') : noMistakes}
        onPress={() => navigation.navigate('Review')}
      />
      <Divider />
      <ListRow
        icon="layers"
        title="Flashcards"
        detail={dueCardCount > 0 ? `${dueCardCount} due` : `${DECK_IDS.length} decks`}
        onPress={() => navigation.navigate('Decks')}
      />
      <Divider />
      <ListRow
        icon="chart-no-axes-column"
        title="Progress"
        detail={
          isNew
            ? `${BADGE_IDS.length} badges to earn`
            : `${getAccuracy(sumAccuracyCounts(sections))}% correct`
        }
        onPress={() => navigation.navigate('Progress')}
      />
      {unfinishedSessions.length > 0 && <UnfinishedSessions sessions={unfinishedSessions} />}
    </Stack>
  );
}

export function HomeScreen() {
  const { date, hour } = useAppSelector(({ day }) => day);
  const overviewQuery = useGetHomeOverviewQuery(date);
  const cardsQuery = useListDailyCardsQuery({ date, slots: listOpenSlots(hour) });
  const overview = overviewQuery.data;
  const cards = cardsQuery.data;

  if (!overview || !cards) {
    return (
      <Screen header={<HomeHeader title=" " />}>
        <QueryStatus queries={[overviewQuery, cardsQuery]} />
      </Screen>
    );
  }
  return (
    <Screen
      header={<HomeHeader title={hasNoAttempts(overview) ? 'Welcome' : getGreeting(hour)} />}
      footer={<ActionBar overview={overview} />}
    >
      <Content gap="md">
        <HabitSummary answeredCount={overview.answeredTodayCount} streak={overview.streak} />
        <DailyQuestions cards={cards} hour={hour} />
        <SectionsCard sections={overview.sections} />
        <Stack gap="xs">
          <TimedModesCard />
          <Destinations overview={overview} />
        </Stack>
      </Content>
      <BadgeSheet closeLabel="Continue" />
    </Screen>
  );
}
