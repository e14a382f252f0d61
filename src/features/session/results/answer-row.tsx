import { getQuestionPreview } from '../../../domain/question-text';
import { getOutcome, type SessionItem } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { formatMinutes } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Content, Divider, Row, Stack } from '../../../ui/layout';
import { OUTCOME_LABELS, OutcomeMarker } from '../../../ui/outcome-marker';
import { Caption, Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

export const RETIRED_MESSAGE = 'This question has been retired.';

interface AnswerRowProps {
  item: SessionItem;
  index: number;
  onPress: () => void;
}

export function AnswerRow({ item, index, onPress }: AnswerRowProps) {
  const question = useAppSelector(({ sessions }) => sessions.questions[item.questionId]);
  const passage = useAppSelector(({ sessions }) => sessions.passages[question?.passageId ?? '']);
  const section = useAppSelector(({ sections }) =>
    sections.find(({ id }) => id === question?.sectionId),
  );
  const outcome = getOutcome(item);
  const timeTaken = item.attempt && formatMinutes(item.timeMs);
  const summary = [index + 1, section?.title, OUTCOME_LABELS[outcome], timeTaken]
    .filter(Boolean)
    .join(' · ');
  const preview = question ? getQuestionPreview(question, passage?.title) : RETIRED_MESSAGE;

  return (
    <Content>
      <Divider />
      <Touchable aria-label={`Question ${summary}. ${preview}`} onPress={onPress}>
        <Row gap="md" paddingVertical="md">
          <OutcomeMarker outcome={outcome} />
          <Stack fill gap="xs">
            <Caption>{summary}</Caption>
            <Text variant="readingMedium" numberOfLines={2}>
              {preview}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textSecondary" size={20} />
        </Row>
      </Touchable>
    </Content>
  );
}
