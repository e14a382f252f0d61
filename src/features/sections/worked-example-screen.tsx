import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { QueryStatus } from '../../common/query-status';
import { ReadAloudButton } from '../../common/read-aloud';
import { useAppNavigation, type ScreenProps } from '../../common/routes';
import { BackBar, Screen } from '../../common/screen';
import { SectionLabel } from '../../common/section-label';
import type { WorkedExample } from '../../domain/content';
import { stripMarkup } from '../../domain/markup';
import { useGetSectionGuideQuery } from '../../store/api';
import { useAnnouncement } from '../../ui/announce';
import { Appear } from '../../ui/appear';
import { Button, ButtonPair } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { DIFFICULTY_TITLES, formatCount } from '../../ui/format';
import { Card, Content, Disc, Row, Stack } from '../../ui/layout';
import { Paragraphs } from '../../ui/paragraphs';
import { RichText } from '../../ui/rich-text';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const STEP_STYLES = {
  earlier: { background: 'textPrimary', outline: undefined, text: 'background' },
  latest: { background: 'selected', outline: undefined, text: 'onStatus' },
  hidden: { background: undefined, outline: 'borderStrong', text: 'textSecondary' },
} as const;

interface StepProps {
  number: number;
  state: keyof typeof STEP_STYLES;
  heading: string;
  text?: string;
  isLast: boolean;
}

function Step({ number, state, heading, text, isLast }: StepProps) {
  const { isLargeText } = useTheme();
  const { background, outline, text: numberColor } = STEP_STYLES[state];
  return (
    <Row gap="md" align="stretch">
      <Stack align="center" gap="xs" style={{ paddingBottom: SPACING.xs }}>
        <Disc size={isLargeText ? 40 : 28} background={background} outline={outline}>
          <Text variant="labelSmall" color={numberColor}>
            {number}
          </Text>
        </Disc>
        {!isLast && <Stack fill background="border" style={{ width: 2 }} />}
      </Stack>
      <Stack fill gap="xs" style={{ paddingTop: 3, paddingBottom: SPACING.xl }}>
        <Text variant="labelLarge" color={text ? 'textPrimary' : 'textSecondary'}>
          {heading}
        </Text>
        {text && <Paragraphs variant="readingMedium" text={text} />}
      </Stack>
    </Row>
  );
}

function Example({
  example,
  index,
  count,
}: {
  example: WorkedExample;
  index: number;
  count: number;
}) {
  const navigation = useAppNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const scrollsToStep = useRef(false);
  const [shownCount, setShownCount] = useState(0);
  const { sectionId, level, problem, prompt, steps } = example;
  const shownSteps = steps.slice(0, shownCount);
  const hiddenCount = steps.length - shownCount;
  const stepLines = shownSteps.map(({ heading, text }) => `${heading}. ${stripMarkup(text)}`);
  useAnnouncement(stepLines.at(-1) ?? null);

  const showSteps = (stepCount: number) => {
    scrollsToStep.current = true;
    setShownCount(stepCount);
  };
  const scrollToNewSteps = () => {
    if (scrollsToStep.current) scrollRef.current?.scrollToEnd();
    scrollsToStep.current = false;
  };
  const finishAction =
    index + 1 < count ? (
      <Button
        label="Next example"
        onPress={() => navigation.replace('WorkedExample', { sectionId, exampleIndex: index + 1 })}
      />
    ) : (
      <Button label="Back to the section" onPress={() => navigation.goBack()} />
    );

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <BackBar
          title={`Worked example ${index + 1} of ${count}`}
          actions={
            <ReadAloudButton subject="example" text={[problem, prompt, ...stepLines].join('\n')} />
          }
        />
      }
      footer={
        <Footer>
          {hiddenCount > 0 ? (
            <ButtonPair>
              <Button
                variant="secondary"
                label="Show all"
                onPress={() => showSteps(steps.length)}
              />
              <Button
                label={shownCount === 0 ? 'Show first step' : 'Show next step'}
                onPress={() => showSteps(shownCount + 1)}
              />
            </ButtonPair>
          ) : (
            finishAction
          )}
        </Footer>
      }
    >
      <Content gap="md" paddingVertical="xs" onLayout={scrollToNewSteps}>
        <SectionLabel sectionId={sectionId} detail={DIFFICULTY_TITLES[level]} />
        <Card padding="lg" gap="md">
          <Paragraphs text={problem} />
          <RichText variant="labelLarge" text={prompt} />
        </Card>
        <Stack style={{ paddingTop: SPACING.md }}>
          {shownSteps.map((step, stepIndex) => (
            <Appear key={stepIndex} motion="step">
              <Step
                {...step}
                number={stepIndex + 1}
                state={stepIndex === shownCount - 1 ? 'latest' : 'earlier'}
                isLast={stepIndex === steps.length - 1}
              />
            </Appear>
          ))}
          {hiddenCount > 0 && (
            <Step
              number={shownCount + 1}
              state="hidden"
              isLast
              heading={
                shownCount === 0 ? 'Try it yourself first' : formatCount(hiddenCount, 'more step')
              }
            />
          )}
        </Stack>
      </Content>
    </Screen>
  );
}

export function WorkedExampleScreen({
  route: {
    params: { sectionId, exampleIndex },
  },
}: ScreenProps<'WorkedExample'>) {
  const query = useGetSectionGuideQuery(sectionId);
  const examples = query.data?.workedExamples ?? [];
  const example = examples[exampleIndex];
  if (example) return <Example example={example} index={exampleIndex} count={examples.length} />;
  return (
    <Screen header={<BackBar title="Worked example" />}>
      <QueryStatus queries={[query]} />
    </Screen>
  );
}
