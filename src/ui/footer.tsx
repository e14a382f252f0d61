import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorToken } from './colors';
import { Content, Divider, Stack } from './layout';
import { RADIUS, SPACING } from './tokens';

interface FooterProps {
  background?: ColorToken;
  isRounded?: boolean;
  children: ReactNode;
}

/** The fixed bar that holds a screen's next action, clear of the home indicator. */
export function Footer({ background, isRounded, children }: FooterProps) {
  const insets = useSafeAreaInsets();
  const radius = isRounded ? RADIUS.lg : 0;
  return (
    <Stack
      background={background}
      style={{ borderTopLeftRadius: radius, borderTopRightRadius: radius }}
    >
      {!background && <Divider />}
      <Content
        gap="sm"
        style={{ paddingTop: SPACING.md, paddingBottom: Math.max(insets.bottom, SPACING.md) }}
      >
        {children}
      </Content>
    </Stack>
  );
}
