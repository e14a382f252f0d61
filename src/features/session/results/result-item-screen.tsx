import { RETIRED_MESSAGE } from './answer-row';
import type { ScreenProps } from '../../../common/routes';
import { BackBar, Screen } from '../../../common/screen';
import { SectionLabel } from '../../../common/section-label';
import { gradeAnswer } from '../../../domain/answer';
import type { Question } from '../../../domain/content';
import { getOutcome, type SessionItem } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { selectIsWithheld } from '../../../store/sessions-slice';
import { Button, ButtonPair } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Footer } from '../../../ui/footer';
import { formatDuration } from '../../../ui/format';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { OUTCOME_LABELS } from '../../../ui/outcome-marker';
import { QuestionActions } from '../question/question-actions';
import { QuestionView } from '../question/question-view';
import { useClozeWords } from '../question/use-cloze-words';
import { usePassageToggle } from '../question/use-passage-toggle';

function getNotice(question: Question, item: SessionItem): string | null {
  const answer = item.attempt?.answer ?? null;
  if (answer === null) return OUTCOME_LABELS[getOutcome(item)];
  return gradeAnswer(question, answer) === item.attempt?.isCorrect
    ? null
    : 'This question has been corrected since you answered it. Your score is unchanged.';
}

function ExplainedItem({
  question,
  item,
  items,
}: {
  question: Question;
  item: SessionItem;
  items: SessionItem[];
}) {
  const passageToggle = usePassageToggle(question, true);
  const clozeWords = useClozeWords(question.passageId, items, true);
  const notice = getNotice(question, item);
  const timeTaken = formatDuration(item.timeMs);
  const isAnswered = (item.attempt?.answer ?? null) !== null;
  const label = (
    <Stack gap="md">
      <SectionLabel
        sectionId={question.sectionId}
        detail={isAnswered ? `Answered in ${timeTaken}` : `${timeTaken} spent`}
      />
      {notice && <Notice tone="warning" icon="circle-alert" message={notice} />}
    </Stack>
  );
  return (
    <QuestionView
      question={question}
      item={item}
      label={label}
      input={null}
      scrollsToFeedback={false}
      passageToggle={passageToggle}
      clozeWords={clozeWords}
    />
  );
}

export function ResultItemScreen({ navigation, route: { params } }: ScreenProps<'ResultItem'>) {
  const { sessionId, itemIndex } = params;
  const items = useAppSelector(({ sessions }) => sessions.byId[sessionId]?.items);
  const item = items?.[itemIndex];
  const question = useAppSelector(({ sessions }) => sessions.questions[item?.questionId ?? '']);
  const isWithheld = useAppSelector((state) => selectIsWithheld(state, item?.questionId ?? ''));
  if (!items || !item) return null;

  const isLast = itemIndex === items.length - 1;
  const moveBy = (step: number) => navigation.setParams({ itemIndex: itemIndex + step });
  return (
    <Screen
      scrolls={false}
      header={
        <BackBar
          title={`Question ${itemIndex + 1} of ${items.length}`}
          titleVariant="button"
          actions={
            question &&
            !isWithheld && <QuestionActions question={question} draft={null} isRevealed />
          }
        />
      }
      footer={
        <Footer>
          <ButtonPair isEqual>
            <Button
              variant="secondary"
              label="Previous"
              isDisabled={itemIndex === 0}
              onPress={() => moveBy(-1)}
            />
            <Button
              label={isLast ? 'Back to results' : 'Next'}
              onPress={() => (isLast ? navigation.goBack() : moveBy(1))}
            />
          </ButtonPair>
        </Footer>
      }
    >
      {!question && (
        <EmptyState
          artwork="empty-search"
          title={RETIRED_MESSAGE}
          message="It is no longer in the app. Your score is unchanged."
        />
      )}
      {question && isWithheld && (
        <EmptyState
          artwork="empty-search"
          title="Hidden for now"
          message="This question is in the test that you are taking. It opens again when you submit."
        />
      )}
      {question && !isWithheld && <ExplainedItem question={question} item={item} items={items} />}
    </Screen>
  );
}
