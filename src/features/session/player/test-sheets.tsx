import type { ReactNode } from 'react';

import { TIMED_MODE_NOUNS } from './leave-guard';
import { FlagBadge, QuestionGrid } from './question-grid';
import type { PlayedSession } from './use-player';
import { TestTimer, useRemainingMs } from '../../../common/test-timer';
import { isCompleteAnswer } from '../../../domain/answer';
import { countAnswered } from '../../../domain/session';
import { BottomSheet, SheetPrompt } from '../../../ui/bottom-sheet';
import { Button, ButtonPair } from '../../../ui/button';
import { formatDuration } from '../../../ui/format';
import { Disc, Divider, Row, Stack } from '../../../ui/layout';
import { Statistics } from '../../../ui/statistics';
import { Caption, Heading, Text } from '../../../ui/text';

interface TestSheetProps {
  session: PlayedSession;
  onSelect: (index: number) => void;
  onFinish: () => void;
  onClose: () => void;
}

function countItems(session: PlayedSession) {
  const answeredCount = countAnswered(session);
  return {
    answeredCount,
    unansweredCount: session.items.length - answeredCount,
    markedCount: session.items.filter(({ isMarked }) => isMarked).length,
  };
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      {children}
      <Caption>{label}</Caption>
    </Row>
  );
}

export function GridSheet({ session, onSelect, onFinish, onClose }: TestSheetProps) {
  const { answeredCount, unansweredCount, markedCount } = countItems(session);
  return (
    <BottomSheet
      onClose={onClose}
      actions={
        <ButtonPair>
          <Button variant="secondary" label="Finish" onPress={onFinish} />
          <Button label="Keep working" onPress={onClose} />
        </ButtonPair>
      }
    >
      <Stack gap="sm">
        <Row wrap justify="space-between" gap="sm">
          <Heading>All questions</Heading>
          <TestTimer sessionId={session.id} />
        </Row>
        <Row wrap gap="md">
          <LegendEntry label={`${answeredCount} answered`}>
            <Disc size={12} background="selected" />
          </LegendEntry>
          <LegendEntry label={`${unansweredCount} unanswered`}>
            <Disc size={12} outline="borderStrong" />
          </LegendEntry>
          <LegendEntry label={`${markedCount} marked`}>
            <FlagBadge />
          </LegendEntry>
        </Row>
      </Stack>
      <QuestionGrid items={session.items} currentIndex={session.currentIndex} onSelect={onSelect} />
    </BottomSheet>
  );
}

function SubmitPrompt({
  sessionId,
  noun,
  isComplete,
}: {
  sessionId: string;
  noun: string;
  isComplete: boolean;
}) {
  const timeLeft = formatDuration(useRemainingMs(sessionId));
  const advice = isComplete
    ? 'You cannot change your answers after submitting.'
    : 'Unanswered questions count as wrong, and guessing costs nothing.';
  return (
    <SheetPrompt title={`Submit your ${noun}?`} message={`You still have ${timeLeft}. ${advice}`} />
  );
}

export function SubmitSheet({ session, onSelect, onFinish, onClose }: TestSheetProps) {
  const { answeredCount, unansweredCount, markedCount } = countItems(session);
  const noun = TIMED_MODE_NOUNS[session.mode === 'exam' ? 'exam' : 'mock'];
  return (
    <BottomSheet
      onClose={onClose}
      actions={
        <>
          <Button label={`Submit ${noun}`} onPress={onFinish} />
          <Button variant="secondary" label="Keep working" onPress={onClose} />
        </>
      }
    >
      <SubmitPrompt sessionId={session.id} noun={noun} isComplete={unansweredCount === 0} />
      <Divider />
      <Statistics
        items={[
          { value: String(answeredCount), label: 'answered' },
          { value: String(unansweredCount), label: 'unanswered' },
          { value: String(markedCount), label: 'marked' },
        ]}
      />
      {unansweredCount > 0 && (
        <>
          <Divider />
          <Stack gap="xs">
            <Text variant="labelMedium">Go to unanswered</Text>
            <QuestionGrid
              items={session.items}
              isShown={({ draft }) => !isCompleteAnswer(draft)}
              onSelect={onSelect}
            />
          </Stack>
        </>
      )}
    </BottomSheet>
  );
}
