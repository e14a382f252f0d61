import { FeedbackCard, Reason } from './feedback-card';
import { formatOrder } from './order-input';
import { findBrokenLinks, gradeAnswer } from '../../../domain/answer';
import { getItemAt } from '../../../domain/collections';
import { getOptionLetter, type OrderQuestion } from '../../../domain/content';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { RichText } from '../../../ui/rich-text';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

function PositionChip({ sentenceIndex, isCorrect }: { sentenceIndex: number; isCorrect: boolean }) {
  const letter = getOptionLetter(sentenceIndex);
  const color = isCorrect ? 'success' : 'onStatus';
  return (
    <Row
      accessible
      aria-label={`${letter}, ${isCorrect ? 'right' : 'wrong'} position`}
      gap="xs"
      radius={isCorrect ? 'full' : 'sm'}
      background={isCorrect ? 'successContainer' : 'error'}
      style={{ minHeight: 36, paddingHorizontal: SPACING.sm }}
    >
      <Text variant="button" color={color}>
        {letter}
      </Text>
      <Icon name={isCorrect ? 'check' : 'x'} color={color} size={14} strokeWidth={2.5} />
    </Row>
  );
}

export function OrderFeedback({
  question,
  order,
}: {
  question: OrderQuestion;
  order: number[] | null;
}) {
  const { correct, options, links, explanation } = question;
  const wrongOrder = order && !gradeAnswer(question, order) ? order : null;
  const describeLink = (linkIndex: number) =>
    `*${correct
      .slice(linkIndex, linkIndex + 2)
      .map(getOptionLetter)
      .join(' then ')}:* ${links[linkIndex]}`;
  const brokenLinks = wrongOrder ? findBrokenLinks(correct, wrongOrder) : [];
  const otherLinks = links.map((_, index) => index).filter((index) => !brokenLinks.includes(index));

  return (
    <Stack gap="lg">
      {wrongOrder && (
        <Row wrap gap="sm" justify="space-between">
          <Text variant="labelMedium">Your order</Text>
          <Row wrap gap="xs" style={{ flexShrink: 1 }}>
            {wrongOrder.map((sentenceIndex, position) => (
              <PositionChip
                key={sentenceIndex}
                sentenceIndex={sentenceIndex}
                isCorrect={correct[position] === sentenceIndex}
              />
            ))}
          </Row>
        </Row>
      )}
      <FeedbackCard outcome="correct" label={`Correct order: ${formatOrder(correct)}`}>
        {correct.map((sentenceIndex) => (
          <Row key={sentenceIndex} gap="md" align="baseline">
            <Text variant="labelSmall">{getOptionLetter(sentenceIndex)}</Text>
            <RichText fill variant="readingMedium" text={getItemAt(options, sentenceIndex)} />
          </Row>
        ))}
      </FeedbackCard>
      {wrongOrder && (
        <Reason
          title="Why your order fails"
          tag="Broken link"
          text={brokenLinks.map(describeLink).join('\n')}
        />
      )}
      <Reason
        title="Why this order works"
        text={[explanation, ...otherLinks.map(describeLink)].join('\n')}
      />
    </Stack>
  );
}
