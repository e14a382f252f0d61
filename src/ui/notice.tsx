import type { ReactNode } from 'react';

import { Icon } from './icon';
import type { IconName } from './icons';
import { Stack } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

const TONES = {
  warning: { fill: 'warningContainer', icon: 'warning' },
  info: { fill: 'selectedContainer', icon: 'selected' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  icon: IconName;
  message: string;
  /** Shown below the message. */
  action?: ReactNode;
  trailing?: ReactNode;
}

export function Notice({ tone, icon, message, action, trailing }: NoticeProps) {
  const { usesStackedLayout } = useTheme();
  return (
    <Stack
      gap="md"
      radius="md"
      padding="md"
      background={TONES[tone].fill}
      style={!usesStackedLayout && { flexDirection: 'row', alignItems: 'center' }}
    >
      <Icon name={icon} color={TONES[tone].icon} size={20} />
      <Stack fill={!usesStackedLayout} align="flex-start">
        <Text>{message}</Text>
        {action && <Stack style={{ marginVertical: -SPACING.sm }}>{action}</Stack>}
      </Stack>
      {trailing}
    </Stack>
  );
}
