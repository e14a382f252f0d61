import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PastSessionRow } from './past-session-row';
import { QueryStatus } from '../../common/query-status';
import { BackBar, Screen } from '../../common/screen';
import { useListPastSessionsQuery } from '../../store/api';
import { ChipGroup } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { Content } from '../../ui/layout';

const PAGE_SIZE = 40;
const FILTER_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Tests' },
];

export function HistoryScreen() {
  const insets = useSafeAreaInsets();
  const [request, setRequest] = useState({ isTestsOnly: false, limit: PAGE_SIZE });
  const query = useListPastSessionsQuery(request);
  const sessions = query.data;
  return (
    <Screen scrolls={false} header={<BackBar title="All results" />}>
      {sessions ? (
        <FlatList
          data={sessions}
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
          onEndReached={() =>
            sessions.length === request.limit &&
            setRequest({ ...request, limit: request.limit + PAGE_SIZE })
          }
          ListHeaderComponent={
            <Content paddingVertical="sm">
              <ChipGroup
                label="Kind of result"
                options={FILTER_OPTIONS}
                value={request.isTestsOnly}
                onChange={(isTestsOnly) => setRequest({ isTestsOnly, limit: PAGE_SIZE })}
              />
            </Content>
          }
          ListEmptyComponent={
            <EmptyState
              artwork="empty-mistakes"
              title="No results yet"
              message={`Finish ${request.isTestsOnly ? 'a Mock Test or an Exam' : 'a set or a test'} and it appears here.`}
            />
          }
          renderItem={({ item }) => (
            <Content>
              <PastSessionRow session={item} />
            </Content>
          )}
        />
      ) : (
        <QueryStatus queries={[query]} />
      )}
    </Screen>
  );
}
