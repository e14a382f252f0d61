import { skipToken } from '@reduxjs/toolkit/query';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchField } from './search-field';
import { SearchResultRow } from './search-result-row';
import { QueryStatus } from '../../common/query-status';
import { useAppNavigation } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { useSessionLauncher } from '../../common/use-session-launcher';
import type { SearchRequest, SearchResponse, SearchResult } from '../../db/search';
import { MIN_QUERY_LENGTH, parseQuery } from '../../domain/search';
import { useSearchContentQuery } from '../../store/api';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { formatNumber } from '../../ui/format';
import { Content, Row, Stack } from '../../ui/layout';
import { Caption, Heading } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { TopBarInset } from '../../ui/top-bar';

const PAGE_SIZE = 30;
const SUGGESTIONS = ['assumption', 'weakens', 'paragraph', 'tone', 'monsoon', 'conclusion'];

function Message({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      {children}
    </ScrollView>
  );
}

function Suggestions({ onSelect }: { onSelect: (input: string) => void }) {
  return (
    <Message>
      <Content gap="xl" paddingVertical="xs">
        <Caption>Type at least {MIN_QUERY_LENGTH} characters.</Caption>
        <Stack gap="xs">
          <Heading variant="titleSmall">Try searching for</Heading>
          <Row wrap style={{ columnGap: SPACING.sm }}>
            {SUGGESTIONS.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => onSelect(suggestion)} />
            ))}
          </Row>
        </Stack>
      </Content>
    </Message>
  );
}

function NoMatches({ query }: { query: string }) {
  const navigation = useAppNavigation();
  return (
    <Message>
      <EmptyState
        artwork="empty-search"
        title="No matches."
        message={`Nothing contains “${query}”. Check the spelling or try a shorter word.`}
      />
      <Content paddingVertical="sm">
        <Button
          variant="secondary"
          label="Browse sections"
          onPress={() => navigation.navigate('SectionList')}
        />
      </Content>
    </Message>
  );
}

type Page = Omit<SearchRequest, 'query'>;

function Results({
  response: { query, counts, results },
  page,
  onPageChange,
}: {
  response: SearchResponse;
  page: Page;
  onPageChange: (page: Page) => void;
}) {
  const { launchSession } = useSessionLauncher();
  const insets = useSafeAreaInsets();
  const kindOptions = [
    { value: 'all' as const, title: 'All', count: counts.question + counts.passage },
    { value: 'question' as const, title: 'Questions', count: counts.question },
    { value: 'passage' as const, title: 'Passages', count: counts.passage },
  ].flatMap(({ value, title, count }) =>
    count > 0 ? { value, label: `${title} ${formatNumber(count)}` } : [],
  );
  const openResult = ({ id, kind }: SearchResult) => {
    Keyboard.dismiss();
    launchSession(
      kind === 'passage' ? { kind, passageId: id } : { kind: 'single', questionId: id },
    );
  };
  const listRef = useScrollReset(`${query}/${page.kind}`);

  return (
    <FlashList
      ref={listRef}
      data={results}
      getItemType={({ kind }) => kind}
      drawDistance={100}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      onEndReached={() =>
        results.length === page.limit && onPageChange({ ...page, limit: page.limit + PAGE_SIZE })
      }
      ListHeaderComponent={
        <Content style={{ paddingBottom: SPACING.sm }}>
          <ChipGroup
            label="Kind of result"
            options={kindOptions}
            value={page.kind}
            onChange={(kind) => onPageChange({ kind, limit: PAGE_SIZE })}
          />
        </Content>
      }
      renderItem={({ item }) => <SearchResultRow result={item} onPress={() => openResult(item)} />}
    />
  );
}

/** Returns a ref for a list that scrolls to its top whenever `searchKey` changes. */
function useScrollReset(searchKey: string) {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [searchKey]);
  return listRef;
}

export function SearchScreen() {
  const [input, setInput] = useState('');
  const [page, setPage] = useState<Page>({ kind: 'all', limit: PAGE_SIZE });
  const query = parseQuery(input);
  const search = useSearchContentQuery(query === null ? skipToken : { query, ...page });
  const changeInput = (text: string) => {
    setInput(text);
    setPage({ kind: 'all', limit: PAGE_SIZE });
  };

  const renderBody = () => {
    if (query === null) return <Suggestions onSelect={changeInput} />;
    if (!search.data || search.isError) return <QueryStatus queries={[search]} />;
    if (search.data.results.length === 0) return <NoMatches query={search.data.query} />;
    return <Results response={search.data} page={page} onPageChange={setPage} />;
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen
        scrolls={false}
        header={
          <BackBar>
            <TopBarInset>
              <SearchField value={input} onChange={changeInput} />
            </TopBarInset>
          </BackBar>
        }
      >
        {renderBody()}
      </Screen>
    </KeyboardAvoidingView>
  );
}
