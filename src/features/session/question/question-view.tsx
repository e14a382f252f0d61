import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ChoiceFeedback } from './choice-feedback';
import { ClozePanel, ClozeSentence, listClozeFills } from './cloze-panel';
import { OrderFeedback } from './order-feedback';
import { OrderInput } from './order-input';
import { QuestionPrompt } from './question-prompt';
import { ReadingPanel } from './reading-panel';
import { SingleInput } from './single-input';
import { TwoBlankInput } from './two-blank-input';
import type { PassageToggle } from './use-passage-toggle';
import type { Draft } from '../../../domain/answer';
import type { Question } from '../../../domain/content';
import type { SessionItem } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { Appear } from '../../../ui/appear';
import { Content } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

/** How much of the stem stays in view when feedback scrolls to the chosen option. */
const FEEDBACK_SCROLL_MARGIN = 72;

export interface QuestionInput {
  onDraft: (draft: Draft) => void;
  onToggleStrike: (optionIndex: number) => void;
  /** Shown below the options. */
  footer: ReactNode;
}

interface QuestionViewProps {
  question: Question;
  item: SessionItem;
  /** The line above the question. */
  label: ReactNode;
  /** Null shows the feedback instead. */
  input: QuestionInput | null;
  scrollsToFeedback: boolean;
  passageToggle: PassageToggle;
  /** The words to show in the blanks of a cloze passage, by blank index. */
  clozeWords: Record<number, string | undefined>;
}

function Feedback({ question, item }: Pick<QuestionViewProps, 'question' | 'item'>) {
  const answer = item.attempt?.answer ?? null;
  if (question.type !== 'order') return <ChoiceFeedback question={question} answer={answer} />;
  return <OrderFeedback question={question} order={Array.isArray(answer) ? answer : null} />;
}

function Options({
  question,
  item,
  input,
}: Pick<QuestionViewProps, 'question' | 'item'> & { input: QuestionInput }) {
  return (
    <>
      {question.type === 'single' && (
        <SingleInput
          question={question}
          item={item}
          onSelect={input.onDraft}
          onToggleStrike={input.onToggleStrike}
        />
      )}
      {question.type === 'two_blank' && (
        <TwoBlankInput question={question} draft={item.draft} onChange={input.onDraft} />
      )}
    </>
  );
}

/** A question of any type, being answered or with its feedback. It scrolls by itself. */
export function QuestionView(props: QuestionViewProps) {
  const { question, item, label, input, scrollsToFeedback, passageToggle, clozeWords } = props;
  const scrollRef = useRef<ScrollView>(null);
  const scrolledQuestionId = useRef<string>(null);
  const isReduced = useReducedMotion();
  const passage = useAppSelector(({ sessions }) => sessions.passages[question.passageId ?? '']);
  const isRevealed = input === null;
  const { blankIndex = null, evidence = null } = question.type === 'single' ? question : {};
  const cloze =
    passage && blankIndex !== null
      ? { passage, fills: listClozeFills(passage, blankIndex, clozeWords, isRevealed) }
      : null;
  const labelRow = (
    <Content style={{ paddingVertical: SPACING.md, paddingTop: SPACING.xs }}>{label}</Content>
  );
  const prompt = <QuestionPrompt question={question} draft={item.draft} isRevealed={isRevealed} />;

  const scrollToFeedback = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (!scrollsToFeedback || scrolledQuestionId.current === question.id) return;
    scrolledQuestionId.current = question.id;
    // The feedback of a passage question or a jumble starts with the text at the top.
    const y = passage || question.type === 'order' ? 0 : layout.y - FEEDBACK_SCROLL_MARGIN;
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: !isReduced });
  };

  if (question.type === 'order' && input) {
    const header = (
      <>
        {labelRow}
        <Content style={{ paddingBottom: SPACING.md }}>
          {prompt}
          <Text color="textSecondary">Hold and drag, or use the arrows.</Text>
        </Content>
      </>
    );
    return (
      <Appear key={question.id} motion="step" style={{ flex: 1 }}>
        <OrderInput
          question={question}
          draft={item.draft}
          onChange={input.onDraft}
          header={header}
          footer={input.footer}
        />
      </Appear>
    );
  }

  return (
    <>
      {cloze && (
        <ClozePanel
          key={cloze.passage.id}
          {...cloze}
          isOpen={passageToggle.isOpen}
          onToggle={passageToggle.toggle}
        />
      )}
      <Appear key={question.id} motion="step" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={{ paddingTop: cloze ? SPACING.sm : 0, paddingBottom: SPACING.lg }}
        >
          {labelRow}
          {passage && !cloze && (
            <ReadingPanel
              passage={passage}
              evidence={isRevealed ? evidence : null}
              isOpen={passageToggle.isOpen}
              onToggle={passageToggle.toggle}
            />
          )}
          <Content
            gap="md"
            style={{ paddingTop: passage && !cloze ? SPACING.lg : 0, paddingBottom: SPACING.lg }}
          >
            {cloze && <ClozeSentence {...cloze} />}
            {prompt}
          </Content>
          {input ? (
            <>
              <Content>
                <Options question={question} item={item} input={input} />
              </Content>
              {input.footer}
            </>
          ) : (
            <Appear motion="feedback" onLayout={scrollToFeedback}>
              <Content>
                <Feedback question={question} item={item} />
              </Content>
            </Appear>
          )}
        </ScrollView>
      </Appear>
    </>
  );
}
