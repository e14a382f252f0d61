import type { ReactNode } from 'react';

import { IconButton } from './button';
import type { ColorToken } from './colors';
import { Content, Row, Stack } from './layout';
import { ProgressBar } from './progress-bar';
import { Heading, Text } from './text';
import { SPACING } from './tokens';

/** Pulls an icon button outwards, so that its glyph and not its target meets the screen margin. */
export const ICON_BUTTON_INSET = 13;

export interface TopBarProps {
  exit: 'back' | 'close';
  onExit: () => void;
  title?: string;
  titleVariant?: 'titleMedium' | 'button';
  color?: ColorToken;
  /** Replaces the title. */
  children?: ReactNode;
  actions?: ReactNode;
}

export function TopBar({
  exit,
  onExit,
  title,
  titleVariant,
  color,
  children,
  actions,
}: TopBarProps) {
  return (
    <Content style={{ paddingHorizontal: SPACING.xl - ICON_BUTTON_INSET }}>
      <Row style={{ minHeight: 56 }}>
        <IconButton
          icon={exit === 'back' ? 'arrow-left' : 'x'}
          label={exit === 'back' ? 'Back' : 'Close'}
          color={color}
          onPress={onExit}
        />
        <Stack fill>
          {children}
          {title && (
            <Heading variant={titleVariant ?? 'titleMedium'} color={color}>
              {title}
            </Heading>
          )}
        </Stack>
        {actions}
      </Row>
    </Content>
  );
}

/** Aligns a text action in a `TopBar` with the screen margin. */
export function TopBarInset({ children }: { children: ReactNode }) {
  return <Stack style={{ paddingRight: ICON_BUTTON_INSET }}>{children}</Stack>;
}

export function StepProgress({
  noun,
  step,
  stepCount,
}: {
  noun: string;
  step: number;
  stepCount: number;
}) {
  return (
    <Row gap="md" accessible role="progressbar" aria-label={`${noun} ${step} of ${stepCount}`}>
      <Stack fill>
        <ProgressBar share={step / stepCount} height={6} />
      </Stack>
      <Text variant="labelMedium">
        {step}/{stepCount}
      </Text>
    </Row>
  );
}
