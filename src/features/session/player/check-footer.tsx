import type { Player } from './use-player';
import { isCompleteAnswer, type Answer } from '../../../domain/answer';
import { Button } from '../../../ui/button';
import { Footer } from '../../../ui/footer';
import { Span } from '../../../ui/rich-text';
import { Text } from '../../../ui/text';
import { formatOrder, getShownOrder } from '../question/order-input';
import type { PassageToggle } from '../question/use-passage-toggle';

function describeMissingAnswer({ question, item: { draft } }: Player): string {
  if (question.type !== 'two_blank') return 'Choose an answer';
  return `Choose a word for blank ${Array.isArray(draft) ? draft.indexOf(null) + 1 : 1}`;
}

/** The footer of a feedback mode before the answer is given. */
export function CheckFooter({
  player,
  passageToggle,
}: {
  player: Player;
  passageToggle: PassageToggle;
}) {
  const { session, question, item, sendEvent } = player;
  const { draft } = item;
  const submitAnswer = (answer: Answer) =>
    sendEvent({ type: 'answered', itemIndex: session.currentIndex, answer });

  if (question.type === 'order') {
    const order = getShownOrder(question, draft);
    return (
      <Footer>
        <Text align="center" color="textSecondary">
          Your order{'  '}
          <Span font="sansBold" color="textPrimary">
            {formatOrder(order)}
          </Span>
        </Text>
        <Button label="Submit" onPress={() => submitAnswer(order)} />
      </Footer>
    );
  }
  const isReadingPassage =
    question.type === 'single' && question.evidence !== null && passageToggle.isOpen;
  if (isReadingPassage && draft === null) {
    return (
      <Footer>
        <Button
          variant="secondary"
          icon="arrow-down"
          label="Go to options"
          onPress={passageToggle.toggle}
        />
      </Footer>
    );
  }
  const checkLabel = session.mode === 'challenge' ? 'Lock in answer' : 'Check answer';
  return (
    <Footer>
      <Button
        label={isCompleteAnswer(draft) ? checkLabel : describeMissingAnswer(player)}
        isDisabled={!isCompleteAnswer(draft)}
        onPress={() => isCompleteAnswer(draft) && submitAnswer(draft)}
      />
    </Footer>
  );
}
