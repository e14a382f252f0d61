import { ActivityIndicator } from 'react-native';

import { Appear } from '../ui/appear';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Content, Stack } from '../ui/layout';
import { useTheme } from '../ui/theme';

/** Most reads finish before this, so the spinner never flashes. */
const SPINNER_DELAY_MS = 300;

interface QueryState {
  isError: boolean;
  refetch: () => unknown;
}

/** Stands where the data of `queries` will be: a spinner, or an error with a way to try again. */
export function QueryStatus({ queries }: { queries: QueryState[] }) {
  const { colors } = useTheme();
  const failedQueries = queries.filter(({ isError }) => isError);
  if (failedQueries.length === 0) {
    return (
      <Stack fill justify="center" padding="xxl">
        <Appear motion="scrim" delayMs={SPINNER_DELAY_MS}>
          <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
        </Appear>
      </Stack>
    );
  }
  return (
    <>
      <EmptyState
        artwork="empty-search"
        title="This didn’t load"
        message="Your progress is safe. Try again, and restart the app if it keeps happening."
      />
      <Content paddingVertical="lg">
        <Button
          label="Try again"
          onPress={() => failedQueries.forEach(({ refetch }) => refetch())}
        />
      </Content>
    </>
  );
}
