import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { NavigationTriggers } from './navigation-triggers';
import type { Routes } from '../common/routes';
import { useServices } from '../common/services-context';
import { DecksScreen } from '../features/flashcards/decks-screen';
import { StudyScreen } from '../features/flashcards/study-screen';
import { HomeScreen } from '../features/home/home-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { HistoryScreen } from '../features/progress/history-screen';
import { ProgressScreen } from '../features/progress/progress-screen';
import { ReviewScreen } from '../features/review/review-screen';
import { SearchScreen } from '../features/search/search-screen';
import { QuizSetupScreen } from '../features/sections/quiz-setup-screen';
import { SectionDetailScreen } from '../features/sections/section-detail-screen';
import { SectionListScreen } from '../features/sections/section-list-screen';
import { WorkedExampleScreen } from '../features/sections/worked-example-screen';
import { PlayerScreen } from '../features/session/player/player-screen';
import { ResultItemScreen } from '../features/session/results/result-item-screen';
import { ResultsScreen } from '../features/session/results/results-screen';
import { TimedIntroScreen } from '../features/session/timed-intro-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { stopSpeech } from '../store/speech-thunks';
import { useTheme } from '../ui/theme';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator() {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { scheme, colors } = useTheme();
  const navigation = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const isReduced = useReducedMotion();
  const isOnboarded = useAppSelector(({ settings }) => settings.onboarded);
  const themeSetting = useAppSelector(({ settings }) => settings.theme);

  useEffect(
    () => device.setSystemTheme(themeSetting, colors.background),
    [device, themeSetting, colors],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => setIsReady(true)}
      onStateChange={() => dispatch(stopSpeech())}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isReduced ? 'fade' : 'default' }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="SectionList" component={SectionListScreen} />
            <Stack.Screen name="SectionDetail" component={SectionDetailScreen} />
            <Stack.Screen name="WorkedExample" component={WorkedExampleScreen} />
            <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
            <Stack.Screen name="TimedIntro" component={TimedIntroScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="ResultItem" component={ResultItemScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen name="Decks" component={DecksScreen} />
            <Stack.Screen name="Study" component={StudyScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {isReady && isOnboarded && <NavigationTriggers navigation={navigation} />}
    </NavigationContainer>
  );
}
