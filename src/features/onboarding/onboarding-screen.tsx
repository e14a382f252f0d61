import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { GoalPicker } from './goal-picker';
import { ReminderTimes } from '../../common/reminder-times';
import { Screen } from '../../common/screen';
import { sumBy } from '../../domain/collections';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeSettings, turnOnReminders } from '../../store/settings-thunks';
import { Artwork, type ArtworkName } from '../../ui/artwork';
import { Button, LinkButton } from '../../ui/button';
import { Footer } from '../../ui/footer';
import { formatNumber } from '../../ui/format';
import { Card, Content, Row, Stack } from '../../ui/layout';
import { Caption, Heading, Text } from '../../ui/text';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/tokens';

function Introduction({
  artwork,
  title,
  message,
}: {
  artwork: ArtworkName;
  title: string;
  message: string;
}) {
  return (
    <>
      <Stack style={{ width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' }}>
        <Artwork name={artwork} width="100%" />
      </Stack>
      <Content gap="sm" paddingVertical="xl">
        <Heading variant="titleLarge">{title}</Heading>
        <Text color="textSecondary">{message}</Text>
      </Content>
    </>
  );
}

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState<1 | 2>(1);
  const [dailyGoal, setDailyGoal] = useState(DEFAULT_SETTINGS.dailyGoal);
  const questionCount = useAppSelector(({ sections }) =>
    sumBy(sections, (section) => section.questionCount),
  );

  useEffect(() => {
    if (step === 1 || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  const finish = (goal: number) => dispatch(changeSettings({ dailyGoal: goal, onboarded: true }));
  const header = (
    <Content paddingVertical="xs">
      <Row justify="space-between">
        <Text variant="labelMedium" color="textSecondary">
          Step {step} of 2
        </Text>
        <LinkButton label="Skip" onPress={() => finish(DEFAULT_SETTINGS.dailyGoal)} />
      </Row>
    </Content>
  );

  if (step === 1) {
    return (
      <Screen
        key="goal"
        header={header}
        footer={
          <Footer>
            <Button label="Continue" onPress={() => setStep(2)} />
          </Footer>
        }
      >
        <Introduction
          artwork="onboarding-goal"
          title={'Sharper reasoning,\na few questions a day'}
          message={`${formatNumber(questionCount)} questions, all offline. How many would you like to answer each day?`}
        />
        <GoalPicker value={dailyGoal} onChange={setDailyGoal} />
      </Screen>
    );
  }
  return (
    <Screen
      key="reminders"
      header={header}
      footer={
        <Footer>
          <Button
            icon="bell"
            label="Turn on reminders"
            onPress={() => void dispatch(turnOnReminders()).then(() => finish(dailyGoal))}
          />
          <Button variant="text" isCompact label="Not now" onPress={() => finish(dailyGoal)} />
        </Footer>
      }
    >
      <Introduction
        artwork="onboarding-reminders"
        title={'One in the morning,\none in the evening'}
        message="We pick two questions for you each day. Answering either one keeps your streak going."
      />
      <Content gap="md">
        <Card paddingVertical="sm" style={{ paddingHorizontal: SPACING.lg }}>
          <ReminderTimes />
        </Card>
        <Caption>
          Your phone will ask for permission next. You can change these times in Settings.
        </Caption>
      </Content>
    </Screen>
  );
}
