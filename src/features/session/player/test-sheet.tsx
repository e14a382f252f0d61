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

interface OverviewProps {
  session: PlayedSession;
  onSelect: (index: number) => void;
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

function GridOverview({ session, onSelect }: OverviewProps) {
  const { answeredCount, unansweredCount, markedCount } = countItems(session);
  return (
    <>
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
    </>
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

function SubmitSummary({ session, noun, onSelect }: OverviewProps & { noun: string }) {
  const { answeredCount, unansweredCount, markedCount } = countItems(session);
  return (
    <>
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
    </>
  );
}

export type TestSheetView = 'grid' | 'submit';

interface TestSheetProps extends OverviewProps {
  view: TestSheetView;
  onViewChange: (view: TestSheetView | null) => void;
  onSubmit: () => void;
}

/** Both views share one sheet, because iOS cannot present a modal while another is closing. */
export function TestSheet({ view, onViewChange, onSubmit, ...overview }: TestSheetProps) {
  const noun = TIMED_MODE_NOUNS[overview.session.mode === 'exam' ? 'exam' : 'mock'];
  const closeSheet = () => onViewChange(null);
  if (view === 'grid') {
    const actions = (
      <ButtonPair>
        <Button variant="secondary" label="Finish" onPress={() => onViewChange('submit')} />
        <Button label="Keep working" onPress={closeSheet} />
      </ButtonPair>
    );
    return (
      <BottomSheet onClose={closeSheet} actions={actions}>
        <GridOverview {...overview} />
      </BottomSheet>
    );
  }
  const actions = (
    <>
      <Button label={`Submit ${noun}`} onPress={onSubmit} />
      <Button variant="secondary" label="Keep working" onPress={closeSheet} />
    </>
  );
  return (
    <BottomSheet onClose={closeSheet} actions={actions}>
      <SubmitSummary {...overview} noun={noun} />
    </BottomSheet>
  );
}
