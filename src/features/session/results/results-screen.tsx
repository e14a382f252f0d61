import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';

import { AnswerRow } from './answer-row';
import { ScoreHeader } from './score-header';
import { SectionBreakdown } from './section-breakdown';
import { ShareCapture } from './share-capture';
import { BadgeSheet } from '../../../common/badge-sheet';
import { useAppNavigation, type ScreenProps } from '../../../common/routes';
import { BackBar, EMPHASIS_TOP, Screen } from '../../../common/screen';
import { useSessionLauncher } from '../../../common/use-session-launcher';
import { getPercentage } from '../../../domain/accuracy';
import { countCorrect, getOutcome, type Outcome, type Session } from '../../../domain/session';
import { MODE_TITLES } from '../../../domain/session-modes';
import { useGetStreakQuery } from '../../../store/api';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { toastDismissed } from '../../../store/toast-slice';
import { Button, ButtonPair } from '../../../ui/button';
import { ChipGroup } from '../../../ui/choice';
import { Footer } from '../../../ui/footer';
import { Content, Stack } from '../../../ui/layout';
import { Heading } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';

type Filter = Outcome | 'all';

const FILTERS: { value: Filter; title: string }[] = [
  { value: 'all', title: 'All' },
  { value: 'wrong', title: 'Wrong' },
  { value: 'unanswered', title: 'Unanswered' },
  { value: 'timed_out', title: 'Timed out' },
];
/** The scroll offset from which the score has left the screen and moves into the top bar. */
const SCORE_SCROLL_OFFSET = 220;

function listMatches({ items }: Session, filter: Filter) {
  return items
    .map((item, index) => ({ item, index }))
    .filter(({ item }) => filter === 'all' || getOutcome(item) === filter);
}

function ResultsFooter({ session: { items }, onShare }: { session: Session; onShare: () => void }) {
  const navigation = useAppNavigation();
  const { isNarrow, isLargeText } = useTheme();
  const { launchSession } = useSessionLauncher('replace');
  const questionIds = items
    .filter(({ attempt }) => !attempt?.isCorrect)
    .map(({ questionId }) => questionId);
  return (
    <Footer>
      <ButtonPair>
        <Button
          variant="secondary"
          icon={isNarrow && !isLargeText ? undefined : 'share-2'}
          label="Share"
          onPress={onShare}
        />
        {questionIds.length > 0 ? (
          <Button
            label="Retry wrong answers"
            onPress={() =>
              launchSession({ kind: 'review', questionIds, questionLimit: questionIds.length })
            }
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )}
      </ButtonPair>
    </Footer>
  );
}

function Results({ session }: { session: Session }) {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<Filter>('all');
  const [isScoreHidden, setIsScoreHidden] = useState(false);
  const [isSharing, setIsSharing] = useState(false);
  const { data: streak = 0 } = useGetStreakQuery(useAppSelector(({ day }) => day.date));
  const { items } = session;
  const correctCount = countCorrect(items);
  const filterOptions = FILTERS.flatMap(({ value, title }) => {
    const { length } = listMatches(session, value);
    return length > 0 ? { value, label: `${title} ${length}` } : [];
  });
  const topBar = isScoreHidden ? (
    <BackBar
      exit="close"
      title={`${correctCount}/${items.length} · ${getPercentage(correctCount, items.length)}%`}
    />
  ) : (
    <BackBar
      exit="close"
      title={`${MODE_TITLES[session.mode]} results`}
      titleVariant="button"
      color="onEmphasis"
    />
  );

  return (
    <Stack fill>
      {isSharing && (
        <ShareCapture session={session} streak={streak} onDone={() => setIsSharing(false)} />
      )}
      <Screen
        scrolls={false}
        top={isScoreHidden ? undefined : EMPHASIS_TOP}
        header={topBar}
        footer={<ResultsFooter session={session} onShare={() => setIsSharing(true)} />}
      >
        <FlatList
          data={listMatches(session, filter)}
          keyExtractor={({ item }) => item.questionId}
          initialNumToRender={4}
          bounces={false}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsScoreHidden(nativeEvent.contentOffset.y > SCORE_SCROLL_OFFSET)
          }
          ListHeaderComponent={
            <>
              <ScoreHeader session={session} />
              <Content gap="xl" style={{ paddingTop: SPACING.xl, paddingBottom: SPACING.sm }}>
                <SectionBreakdown items={items} />
                <Stack gap="xs">
                  <Heading>Your answers</Heading>
                  <ChipGroup
                    label="Filter answers"
                    options={filterOptions}
                    value={filter}
                    onChange={setFilter}
                  />
                </Stack>
              </Content>
            </>
          }
          renderItem={({ item: { item, index } }) => (
            <AnswerRow
              item={item}
              index={index}
              onPress={() =>
                navigation.navigate('ResultItem', { sessionId: session.id, itemIndex: index })
              }
            />
          )}
        />
        <BadgeSheet closeLabel="See my results" />
      </Screen>
    </Stack>
  );
}

export function ResultsScreen({
  route: {
    params: { sessionId },
  },
}: ScreenProps<'Results'>) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(({ sessions }) => sessions.byId[sessionId]);
  const hasExpiryToast = useAppSelector(
    ({ toast: { toast } }) => toast?.kind === 'test_expired' && toast.sessionId === sessionId,
  );
  // The header already says that time ran out.
  useEffect(() => {
    if (hasExpiryToast) dispatch(toastDismissed());
  }, [dispatch, hasExpiryToast]);
  return session && <Results session={session} />;
}
