import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { LeaveGuard } from './leave-guard';
import { StrikeHint } from './strike-hint';
import { TestSheet, type TestSheetView } from './test-sheet';
import { usePlayer, type PlayedSession, type Player } from './use-player';
import { useAppNavigation } from '../../../common/routes';
import { Screen } from '../../../common/screen';
import { LOW_TIME_MS, TestTimer } from '../../../common/test-timer';
import { MINUTE_MS } from '../../../domain/calendar';
import { countAnswered } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { useAnnouncement } from '../../../ui/announce';
import { Button, LinkButton } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { Content, Row, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Tag } from '../../../ui/tag';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { TopBar } from '../../../ui/top-bar';
import { getShownOrder } from '../question/order-input';
import { QuestionActions } from '../question/question-actions';
import { QuestionView } from '../question/question-view';
import { useClozeWords } from '../question/use-cloze-words';
import { usePassageToggle } from '../question/use-passage-toggle';

function TimeWarning({ sessionId }: { sessionId: string }) {
  useAnnouncement(
    useAppSelector(({ sessions }) => {
      const remainingMs = sessions.byId[sessionId]?.countdown?.remainingMs ?? 0;
      if (remainingMs === 0 || remainingMs > LOW_TIME_MS) return null;
      return remainingMs > MINUTE_MS ? 'Less than five minutes left' : 'Less than one minute left';
    }),
  );
  return null;
}

function TestHeader({ player: { session, question, item } }: { player: Player }) {
  const navigation = useAppNavigation();
  return (
    <>
      <TopBar
        exit="close"
        onExit={() => navigation.goBack()}
        actions={<QuestionActions question={question} draft={item.draft} isRevealed={false} />}
      >
        <TestTimer sessionId={session.id} />
      </TopBar>
      <Content>
        <ProgressBar share={countAnswered(session) / session.items.length} height={3} />
      </Content>
    </>
  );
}

function DraftActions({
  player: { session, question, item, sendEvent, inputHandlers },
}: {
  player: Player;
}) {
  const clearDraft = () =>
    sendEvent({ type: 'drafted', itemIndex: session.currentIndex, draft: null });
  if (item.draft !== null) {
    return (
      <Content paddingVertical="sm">
        <Row wrap gap="lg" justify="space-between">
          <Text color="textSecondary">{question.type === 'order' ? 'Order saved' : 'Saved'}</Text>
          <LinkButton label="Clear answer" onPress={clearDraft} />
        </Row>
      </Content>
    );
  }
  if (question.type !== 'order') return question.type === 'single' && <StrikeHint />;
  return (
    <Content paddingVertical="sm">
      <Button
        variant="secondary"
        isCompact
        label="Submit this order"
        onPress={() => inputHandlers.onDraft(getShownOrder(question, null))}
      />
    </Content>
  );
}

interface TestFooterProps {
  player: Player;
  onOpenGrid: () => void;
  onFinish: () => void;
}

function TestFooter({
  player: { session, item, isLastItem, moveTo, sendEvent },
  onOpenGrid,
  onFinish,
}: TestFooterProps) {
  const { isNarrow, isLargeText } = useTheme();
  const { currentIndex: itemIndex } = session;
  return (
    <Footer>
      <Row gap="sm">
        <Button
          variant="secondary"
          isIconOnly
          icon="arrow-left"
          label="Previous question"
          isDisabled={itemIndex === 0}
          onPress={() => moveTo(itemIndex - 1)}
        />
        <Button
          variant="secondary"
          isIconOnly
          icon="layout-grid"
          label="All questions"
          onPress={onOpenGrid}
        />
        <Button
          variant={item.isMarked ? 'warning' : 'secondary'}
          isIconOnly={isNarrow || isLargeText}
          icon="flag"
          label={item.isMarked ? 'Marked' : 'Mark'}
          onPress={() => sendEvent({ type: 'markToggled', itemIndex })}
        />
        <Stack fill>
          <Button
            label={isLastItem ? 'Finish' : 'Next'}
            onPress={isLastItem ? onFinish : () => moveTo(itemIndex + 1)}
          />
        </Stack>
      </Row>
    </Footer>
  );
}

/** Plays a Mock Test or an Exam. Nothing here depends on whether an answer is correct. */
export function TestPlayer({ session }: { session: PlayedSession }) {
  const navigation = useAppNavigation();
  const player = usePlayer(session);
  const { question, item, inputHandlers, moveTo, sendEvent } = player;
  const [sheet, setSheet] = useState<TestSheetView | null>(null);
  const passageToggle = usePassageToggle(question, false);
  const clozeWords = useClozeWords(question.passageId, session.items);
  const isSubmitted = session.status === 'submitted';
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSubmitted && isFocused) navigation.replace('Results', { sessionId: session.id });
  }, [navigation, isSubmitted, isFocused, session.id]);

  const selectQuestion = (index: number) => {
    moveTo(index);
    setSheet(null);
  };
  const label = (
    <Row wrap gap="sm" justify="space-between" style={{ minHeight: 36 }}>
      <Text variant="labelLarge">
        Question {session.currentIndex + 1} of {session.items.length}
      </Text>
      {item.isMarked && <Tag variant="marked" label="Marked for review" />}
    </Row>
  );

  return (
    <Screen
      scrolls={false}
      header={<TestHeader player={player} />}
      footer={
        <TestFooter
          player={player}
          onOpenGrid={() => setSheet('grid')}
          onFinish={() => setSheet('submit')}
        />
      }
    >
      <QuestionView
        question={question}
        item={item}
        label={label}
        input={{ ...inputHandlers, footer: <DraftActions player={player} /> }}
        scrollsToFeedback={false}
        passageToggle={passageToggle}
        clozeWords={clozeWords}
      />
      {sheet && !isSubmitted && (
        <TestSheet
          view={sheet}
          session={session}
          onViewChange={setSheet}
          onSelect={selectQuestion}
          onSubmit={() => sendEvent({ type: 'submitted' })}
        />
      )}
      <LeaveGuard player={player} />
      <TimeWarning sessionId={session.id} />
    </Screen>
  );
}
