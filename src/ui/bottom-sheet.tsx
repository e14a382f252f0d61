import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Appear } from './appear';
import { Content, CONTENT_STYLE, Stack } from './layout';
import { Heading, Text } from './text';
import { useTheme } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './tokens';

interface BottomSheetProps {
  onClose: () => void;
  /** Stays in view below the scrolling children. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Shown while it is mounted on the focused screen. Back, or a tap on the scrim, calls `onClose`. */
export function BottomSheet({ onClose, actions, children }: BottomSheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // A modal would otherwise stay above a screen that a reminder tap opens.
  if (!isFocused) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Stack fill justify="flex-end" style={{ paddingTop: insets.top + SPACING.xxl }}>
        <Appear motion="scrim" style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
          <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={{ flex: 1 }} />
        </Appear>
        <Appear motion="sheet" style={[styles.sheet, { backgroundColor: colors.surface }]}>
          <Stack
            onAccessibilityEscape={onClose}
            style={{ flexShrink: 1, paddingBottom: Math.max(insets.bottom, SPACING.lg) }}
          >
            <Stack background="borderStrong" radius="full" style={styles.handle} />
            <ScrollView style={styles.scroll} contentContainerStyle={[CONTENT_STYLE, styles.body]}>
              {children}
            </ScrollView>
            {actions && (
              <Content gap="sm" style={{ paddingTop: SPACING.md }}>
                {actions}
              </Content>
            )}
          </Stack>
        </Appear>
      </Stack>
    </Modal>
  );
}

/** The opening of a sheet that asks for a decision. */
export function SheetPrompt({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="sm">
      <Heading variant="titleLarge">{title}</Heading>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  handle: { width: 36, height: 4, alignSelf: 'center', marginVertical: 10 },
  scroll: { flexGrow: 0 },
  body: { gap: SPACING.lg, paddingVertical: SPACING.sm },
});
