import { Fragment } from 'react';

import { useAppNavigation } from '../../common/routes';
import { MODE_TITLES, TIMED_MODE_RULES, type TimedMode } from '../../domain/session-modes';
import { Artwork } from '../../ui/artwork';
import { formatDuration } from '../../ui/format';
import { Card, Divider, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { BORDER_WIDTH, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MODES: TimedMode[] = ['mock', 'exam', 'challenge'];

function describeMode(mode: TimedMode): string {
  const { questionCount, timeLimitMs } = TIMED_MODE_RULES[mode];
  return mode === 'challenge'
    ? `${questionCount} rounds`
    : `${questionCount} Qs · ${formatDuration(timeLimitMs)}`;
}

export function TimedModesCard() {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const separator = isLargeText ? (
    <Divider />
  ) : (
    <Stack
      background="border"
      style={{ width: BORDER_WIDTH.default, marginVertical: SPACING.md }}
    />
  );
  return (
    <Card style={{ flexDirection: isLargeText ? 'column' : 'row' }}>
      {MODES.map((mode, index) => (
        <Fragment key={mode}>
          {index > 0 && separator}
          <Touchable
            aria-label={`${MODE_TITLES[mode]}, ${describeMode(mode)}`}
            onPress={() => navigation.navigate('TimedIntro', { mode })}
            style={isLargeText ? { paddingHorizontal: SPACING.lg } : { flex: 1 }}
          >
            <Stack
              align="center"
              gap={isLargeText ? 'lg' : 'xs'}
              paddingVertical="md"
              style={isLargeText && { flexDirection: 'row' }}
            >
              <Artwork name={`mode-${mode}`} width={42} />
              <Stack align={isLargeText ? 'flex-start' : 'center'} style={{ flexShrink: 1 }}>
                <Text variant="labelLarge">{MODE_TITLES[mode]}</Text>
                <Caption>{describeMode(mode)}</Caption>
              </Stack>
            </Stack>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
