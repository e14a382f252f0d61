import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OpenFailure } from '../db/open-database';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Footer } from '../ui/footer';
import { Stack } from '../ui/layout';
import { ThemeProvider } from '../ui/theme';

const FAILURES = {
  newer: {
    title: 'Your progress needs a newer app',
    message:
      'It was saved by a later version. It stays untouched, and opens again once you update the app. Until then you can carry on with separate progress, which is not merged into it.',
    offersRecovery: true,
  },
  unreadable: {
    title: 'Your progress can’t be opened',
    message:
      'The saved file could not be read, and it stays untouched. Try again, or carry on with separate progress and restore a backup from Settings. If the saved file opens later, the app goes back to it.',
    offersRecovery: true,
  },
  content: {
    title: 'The questions couldn’t be set up',
    message: 'Your phone may be out of space. Free some, then try again. Your progress is safe.',
    offersRecovery: false,
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved answers are safe. Restart to carry on where you left off.',
    offersRecovery: false,
  },
};

interface FailureScreenProps {
  failure: OpenFailure | 'crash';
  onRetry: () => void;
  onContinue?: () => void;
}

/** Works without the store and the navigator, either of which may be what failed. */
export function FailureScreen({ failure, onRetry, onContinue }: FailureScreenProps) {
  const insets = useSafeAreaInsets();
  const { title, message, offersRecovery } = FAILURES[failure];
  return (
    <ThemeProvider setting="system">
      <Stack fill background="background" style={{ paddingTop: insets.top }}>
        <StatusBar style="auto" />
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState artwork="empty-search" title={title} message={message} />
        </ScrollView>
        <Footer>
          <Button label={failure === 'crash' ? 'Restart' : 'Try again'} onPress={onRetry} />
          {offersRecovery && onContinue && (
            <Button variant="secondary" label="Carry on separately" onPress={onContinue} />
          )}
        </Footer>
      </Stack>
    </ThemeProvider>
  );
}
