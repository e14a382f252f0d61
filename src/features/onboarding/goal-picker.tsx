import { DAILY_GOALS } from '../../domain/settings';
import { ChoiceCard, RadioMark } from '../../ui/choice';
import { Content, Row, Stack } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const GOAL_DESCRIPTIONS = {
  5: { title: 'Light', minutes: 6 },
  10: { title: 'Steady', minutes: 12 },
  20: { title: 'Serious', minutes: 25 },
  30: { title: 'Exam soon', minutes: 35 },
};

export function GoalPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (goal: number) => void;
}) {
  const { isLargeText } = useTheme();
  return (
    <Content>
      <Row wrap role="radiogroup" aria-label="Questions a day" gap="md" align="stretch">
        {DAILY_GOALS.map((goal) => {
          const { title, minutes } = GOAL_DESCRIPTIONS[goal];
          return (
            <Stack key={goal} style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : '40%' }}>
              <ChoiceCard
                label={`${goal} questions a day, ${title}`}
                isSelected={goal === value}
                onPress={() => onChange(goal)}
              >
                <Row justify="space-between" align="flex-start">
                  <Text variant="displayMedium">{goal}</Text>
                  <RadioMark isSelected={goal === value} />
                </Row>
                <Text variant="labelLarge">{title}</Text>
                <Caption>About {minutes} minutes</Caption>
              </ChoiceCard>
            </Stack>
          );
        })}
      </Row>
    </Content>
  );
}
