import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from './routes';
import { ToastHost } from './toast-host';
import type { ColorToken } from '../ui/colors';
import { Divider, Stack } from '../ui/layout';
import { LimitedFontScale, useTheme } from '../ui/theme';
import { SPACING } from '../ui/tokens';
import { TopBar, type TopBarProps } from '../ui/top-bar';

interface ScreenProps {
  header?: ReactNode;
  /** Colours the status bar and the header. `text` is the colour of what is drawn on them. */
  top?: { background: ColorToken; text: ColorToken };
  footer?: ReactNode;
  /** False if the children scroll by themselves. */
  scrolls?: boolean;
  /** Draws the line below the header, which a screen that scrolls draws when it has scrolled. */
  hasHeaderDivider?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScrollOffset?: (offset: number) => void;
  children: ReactNode;
}

export const EMPHASIS_TOP = { background: 'surfaceEmphasis', text: 'onEmphasis' } as const;

/** Follows the focus here, so that a change of screen does not render the whole frame again. */
function FocusedOnly({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

/** The frame of every screen: safe area, status bar, scrolling, toast and footer. */
export function Screen(props: ScreenProps) {
  const { header, top, footer, scrolls = true, scrollRef, onScrollOffset, children } = props;
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const isTopDark = top ? top.text === 'onEmphasis' : scheme === 'dark';
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <Stack
      fill
      background="background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <Stack background={top?.background} style={{ paddingTop: insets.top }}>
        <LimitedFontScale>{header}</LimitedFontScale>
        {!top && (
          <Divider
            color={props.hasHeaderDivider || (isScrolled && header) ? 'border' : 'transparent'}
          />
        )}
      </Stack>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          bounces={!top}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: SPACING.lg + bottomInset }}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setIsScrolled(contentOffset.y > 0);
            onScrollOffset?.(contentOffset.y);
          }}
        >
          {children}
        </ScrollView>
      ) : (
        <Stack fill>{children}</Stack>
      )}
      <LimitedFontScale>
        <FocusedOnly>
          <StatusBar style={isTopDark ? 'light' : 'dark'} />
          <ToastHost bottomInset={bottomInset} />
        </FocusedOnly>
        {footer}
      </LimitedFontScale>
    </Stack>
  );
}

/** A `TopBar` whose exit goes to the previous screen. */
export function BackBar({ exit = 'back', ...props }: Partial<Omit<TopBarProps, 'onExit'>>) {
  const navigation = useAppNavigation();
  return <TopBar exit={exit} onExit={() => navigation.goBack()} {...props} />;
}
