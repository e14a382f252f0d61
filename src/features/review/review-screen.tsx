import { useState } from 'react';
import { FlatList, ScrollView } from 'react-native';

import { ReviewRow } from './review-row';
import { ReviewTabs } from './review-tabs';
import { SectionFilter } from './section-filter';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { ReviewListKind } from '../../db/review';
import { sumBy } from '../../domain/collections';
import { REVIEW_QUESTION_LIMIT } from '../../domain/session-modes';
import { useGetReviewOverviewQuery } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { removeReviewEntry } from '../../store/study-thunks';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Footer } from '../../ui/footer';
import { Content, Divider, Row } from '../../ui/layout';
import { Caption } from '../../ui/text';

const PAGE_SIZE = 40;

const EMPTY_STATES = {
  mistakes: {
    artwork: 'empty-mistakes',
    title: 'No mistakes yet — keep practising.',
    message: 'Questions you get wrong wait here until you answer them correctly.',
  },
  bookmarks: {
    artwork: 'empty-bookmarks',
    title: 'No bookmarks yet',
    message: 'Tap the bookmark on any question to keep it here for later.',
  },
} as const;

function EmptyFooter({ kind }: { kind: ReviewListKind }) {
  const navigation = useAppNavigation();
  return (
    <Footer>
      {kind === 'mistakes' ? (
        <Button label="Start a quiz" onPress={() => navigation.navigate('QuizSetup')} />
      ) : (
        <Button label="Browse sections" onPress={() => navigation.navigate('SectionList')} />
      )}
    </Footer>
  );
}

export function ReviewScreen() {
  const dispatch = useAppDispatch();
  const { launchSession } = useSessionLauncher();
  const [request, setRequest] = useState({
    kind: 'mistakes' as ReviewListKind,
    sectionId: null as string | null,
    limit: PAGE_SIZE,
  });
  const query = useGetReviewOverviewQuery(request);
  const topBar = <BackBar title="Review" />;
  if (!query.data || query.isError) {
    return (
      <Screen header={topBar}>
        <QueryStatus queries={[query]} />
      </Screen>
    );
  }

  const { kind, sectionId, counts, entries } = query.data;
  const totals = {
    mistakes: sumBy(counts.mistakes, ({ count }) => count),
    bookmarks: sumBy(counts.bookmarks, ({ count }) => count),
  };
  const header = (
    <>
      {topBar}
      <ReviewTabs
        selectedKind={request.kind}
        totals={totals}
        onSelect={(selected) => setRequest({ kind: selected, sectionId: null, limit: PAGE_SIZE })}
      />
    </>
  );
  if (entries.length === 0) {
    return (
      <Screen scrolls={false} header={header} footer={<EmptyFooter kind={kind} />}>
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState {...EMPTY_STATES[kind]} />
        </ScrollView>
      </Screen>
    );
  }

  const questionIds = entries.map(({ questionId }) => questionId);
  const setSize =
    entries.length > REVIEW_QUESTION_LIMIT ? `${REVIEW_QUESTION_LIMIT} at a time` : entries.length;
  return (
    <Screen
      scrolls={false}
      header={header}
      footer={
        <Footer>
          {kind === 'mistakes' && (
            <Caption align="center">Answer one correctly and it leaves this list.</Caption>
          )}
          <Button
            label={`Practice all · ${setSize}`}
            onPress={() =>
              launchSession({ kind: 'review', questionIds, questionLimit: REVIEW_QUESTION_LIMIT })
            }
          />
        </Footer>
      }
    >
      <FlatList
        key={`${kind}/${sectionId}`}
        data={entries}
        keyExtractor={({ questionId }) => questionId}
        initialNumToRender={6}
        windowSize={5}
        onEndReached={() =>
          entries.length === request.limit &&
          setRequest({ ...request, limit: request.limit + PAGE_SIZE })
        }
        ListHeaderComponent={
          <>
            <Content paddingVertical="sm">
              <Row wrap gap="sm" justify="space-between">
                <SectionFilter
                  counts={counts[kind]}
                  sectionId={sectionId}
                  onChange={(id) => setRequest({ kind, sectionId: id, limit: PAGE_SIZE })}
                />
                <Caption>Swipe left to remove</Caption>
              </Row>
            </Content>
            <Divider />
          </>
        }
        renderItem={({ item: entry }) => (
          <ReviewRow
            entry={entry}
            onOpen={() => launchSession({ kind: 'single', questionId: entry.questionId })}
            onRemove={() => dispatch(removeReviewEntry(kind, entry.questionId))}
          />
        )}
      />
    </Screen>
  );
}
