import { TIMED_MODE_NOUNS } from './player/leave-guard';
import type { ScreenProps } from '../../common/routes';
import { BackBar, EMPHASIS_TOP, Screen } from '../../common/screen';
import { useSessionLauncher } from '../../common/use-session-launcher';
import { getChallengePoints } from '../../domain/session';
import {
  getSecondsPerQuestion,
  isTestMode,
  MODE_TITLES,
  TIMED_MODE_RULES,
  type TimedMode,
} from '../../domain/session-modes';
import { useAppSelector } from '../../store/hooks';
import { selectRunningTest } from '../../store/sessions-slice';
import { Artwork } from '../../ui/artwork';
import { Button } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { formatDuration } from '../../ui/format';
import type { IconName } from '../../ui/icons';
import { Content, Divider, EmphasisHeader, Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Statistics } from '../../ui/statistics';
import { Heading, Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

interface Rule {
  icon: IconName;
  title: string;
  subtitle: string;
}

const CLOCK_RULE: Rule = {
  icon: 'timer',
  title: 'The clock does not pause',
  subtitle: 'It keeps running if you leave the app.',
};

const TEST_RULES: Rule[] = [
  {
    icon: 'eye-off',
    title: 'Answers come at the end',
    subtitle: 'Every question is explained after you submit.',
  },
  { icon: 'flag', title: 'Move freely', subtitle: 'Skip, mark for review and come back.' },
  {
    icon: 'circle-check',
    title: 'No negative marking',
    subtitle: 'A blank counts as wrong, so always guess.',
  },
  CLOCK_RULE,
];

const CHALLENGE_RULES: Rule[] = [
  {
    icon: 'zap',
    title: 'Speed scores',
    subtitle: 'A correct answer earns 10 points, plus one for each second left.',
  },
  {
    icon: 'alarm-clock',
    title: 'Lock in before zero',
    subtitle: 'A round that times out counts as wrong.',
  },
  {
    icon: 'circle-check',
    title: 'Learn between rounds',
    subtitle: 'Read the explanation. The next round waits for you.',
  },
  CLOCK_RULE,
];

function listStatistics(mode: TimedMode) {
  const { questionCount, timeLimitMs } = TIMED_MODE_RULES[mode];
  if (isTestMode(mode)) {
    return [
      { value: String(questionCount), label: 'questions' },
      { value: formatDuration(timeLimitMs), label: 'time limit' },
      { value: `${getSecondsPerQuestion(mode)} sec`, label: 'per question' },
    ];
  }
  return [
    { value: String(questionCount), label: 'rounds' },
    { value: `${timeLimitMs / 1000} sec`, label: 'per round' },
    { value: String(getChallengePoints(timeLimitMs)), label: 'points at most' },
  ];
}

export function TimedIntroScreen({
  route: {
    params: { mode },
  },
}: ScreenProps<'TimedIntro'>) {
  const { launchSession } = useSessionLauncher('replace');
  const { isLargeText, isNarrow } = useTheme();
  const isTest = isTestMode(mode);
  const runningMode = useAppSelector((state) =>
    isTest ? selectRunningTest(state)?.mode : undefined,
  );
  const actionLabel = runningMode
    ? `Resume ${MODE_TITLES[runningMode]}`
    : `Start ${TIMED_MODE_NOUNS[mode]}`;

  return (
    <Screen
      top={EMPHASIS_TOP}
      header={<BackBar color="onEmphasis" />}
      footer={
        <Footer>
          <Button label={actionLabel} onPress={() => launchSession({ kind: mode })} />
        </Footer>
      }
    >
      <EmphasisHeader gap="lg">
        <Row gap="sm">
          <Stack fill>
            <Heading variant={isNarrow ? 'titleLarge' : 'displayMedium'} color="onEmphasis">
              {MODE_TITLES[mode]}
            </Heading>
            <Text color="onEmphasisSecondary">
              {isTest
                ? 'Mixed difficulty, drawn from across the sections.'
                : 'Short questions against the clock, for points.'}
            </Text>
          </Stack>
          {!isLargeText && <Artwork name={`mode-${mode}`} width={isNarrow ? 96 : 120} />}
        </Row>
        <Divider color="trackOnEmphasis" />
        <Statistics items={listStatistics(mode)} isOnEmphasis />
      </EmphasisHeader>
      <Content paddingVertical="lg">
        {runningMode && (
          <Notice
            tone="warning"
            icon="timer"
            message="Another test is still running. Submit or discard it before you start a new one."
          />
        )}
        {(isTest ? TEST_RULES : CHALLENGE_RULES).map((rule, index) => (
          <Stack key={rule.title}>
            {index > 0 && <Divider />}
            <Stack paddingVertical="sm">
              <ListRow {...rule} />
            </Stack>
          </Stack>
        ))}
      </Content>
    </Screen>
  );
}
