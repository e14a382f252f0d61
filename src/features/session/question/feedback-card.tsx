import type { ReactNode } from 'react';

import type { OptionNote } from '../../../domain/content';
import { DISTRACTOR_LABELS } from '../../../domain/distractor-labels';
import { Row, Stack } from '../../../ui/layout';
import { OutcomeMarker } from '../../../ui/outcome-marker';
import { RichText } from '../../../ui/rich-text';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { BORDER_WIDTH } from '../../../ui/tokens';

interface ReasonProps {
  title: string;
  tag?: string;
  text: string;
}

export function Reason({ title, tag, text }: ReasonProps) {
  return (
    <Stack gap="sm">
      <Row wrap gap="sm">
        <Text variant="labelMedium">{title}</Text>
        {tag && <Tag variant="distractor" label={tag} />}
      </Row>
      {text.split('\n').map((line) => (
        <RichText key={line} text={line} />
      ))}
    </Stack>
  );
}

export function FailureReason({ note: { rationale, distractorType } }: { note: OptionNote }) {
  const tag = distractorType ? DISTRACTOR_LABELS[distractorType].title : undefined;
  return <Reason title="Why it fails" tag={tag} text={rationale} />;
}

interface FeedbackCardProps {
  outcome: 'correct' | 'wrong';
  label: string;
  optionText?: string;
  children?: ReactNode;
}

export function FeedbackCard({ outcome, label, optionText, children }: FeedbackCardProps) {
  const { colors, usesStackedLayout } = useTheme();
  const color = outcome === 'correct' ? 'success' : 'error';
  return (
    <Stack
      radius="md"
      background="surface"
      style={{ borderWidth: BORDER_WIDTH.selected, borderColor: colors[color], overflow: 'hidden' }}
    >
      <Stack
        accessible
        gap="md"
        padding="md"
        background={`${color}Container`}
        style={!usesStackedLayout && { flexDirection: 'row', alignItems: 'center' }}
      >
        <OutcomeMarker outcome={outcome} />
        <Stack fill={!usesStackedLayout} gap="xs">
          <Text variant="labelSmall" color={color}>
            {label}
          </Text>
          {optionText && <RichText variant="readingMedium" text={optionText} />}
        </Stack>
      </Stack>
      {children && (
        <Stack gap="lg" padding="md">
          {children}
        </Stack>
      )}
    </Stack>
  );
}
