import { useState } from 'react';

import { ProgressSection } from './progress-section';
import { useSessionLauncher } from '../../common/use-session-launcher';
import { getPercentage } from '../../domain/accuracy';
import type { DistractorStat } from '../../domain/coaching';
import type { DistractorType } from '../../domain/content';
import { DISTRACTOR_LABELS } from '../../domain/distractor-labels';
import { LinkButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { RichText } from '../../ui/rich-text';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const SHOWN_TYPE_COUNT = 5;

function AdviceCard({
  stat: { distractorType, chosenCount, offeredCount },
}: {
  stat: DistractorStat;
}) {
  const { launchSession } = useSessionLauncher();
  const { title, advice } = DISTRACTOR_LABELS[distractorType];
  return (
    <Card padding="lg" style={{ paddingBottom: SPACING.xs }}>
      <Stack gap="sm">
        <Row wrap gap="sm" justify="space-between">
          <Tag variant="distractor" label={title} />
          <Text variant="labelSmall">
            {chosenCount} of {offeredCount} times
          </Text>
        </Row>
        <RichText variant="readingLarge" text={advice} />
      </Stack>
      <Row>
        <LinkButton
          label="Practise these"
          trailingIcon="arrow-right"
          onPress={() => launchSession({ kind: 'distractor', distractorType })}
        />
      </Row>
    </Card>
  );
}

function StatRow({
  stat: { distractorType, chosenCount, offeredCount },
  onPress,
}: {
  stat: DistractorStat;
  onPress: () => void;
}) {
  const { isLargeText } = useTheme();
  const { title } = DISTRACTOR_LABELS[distractorType];
  return (
    <Touchable
      aria-label={`${title}, chosen ${chosenCount} of ${offeredCount} times`}
      aria-expanded={false}
      onPress={onPress}
    >
      <Row gap="sm">
        <Text fill>{title}</Text>
        {!isLargeText && (
          <Stack style={{ width: '30%' }}>
            <ProgressBar share={chosenCount / offeredCount} track="surfaceMuted" height={8} />
          </Stack>
        )}
        <Stack style={{ minWidth: 36 }}>
          <Text variant="labelMedium" align="right">
            {getPercentage(chosenCount, offeredCount)}%
          </Text>
        </Stack>
        <Icon name="chevron-down" color="textSecondary" size={18} />
      </Row>
    </Touchable>
  );
}

export function DistractorSection({ stats }: { stats: DistractorStat[] }) {
  const [selectedType, setSelectedType] = useState<DistractorType>();
  const shownStats = stats.slice(0, SHOWN_TYPE_COUNT);
  const openStat =
    shownStats.find(({ distractorType }) => distractorType === selectedType) ?? shownStats[0];
  if (!openStat) return null;
  return (
    <ProgressSection
      title="Traps you fall for"
      caption="How often you chose each trap when it was on offer, in your recent answers"
    >
      <Stack gap="xs">
        {shownStats.map((stat) =>
          stat === openStat ? (
            <AdviceCard key={stat.distractorType} stat={stat} />
          ) : (
            <StatRow
              key={stat.distractorType}
              stat={stat}
              onPress={() => setSelectedType(stat.distractorType)}
            />
          ),
        )}
      </Stack>
    </ProgressSection>
  );
}
