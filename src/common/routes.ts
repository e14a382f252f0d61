import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DeckId } from '../domain/content';
import type { TimedMode } from '../domain/session-modes';

export type Routes = {
  Onboarding: undefined;
  Home: undefined;
  SectionList: undefined;
  SectionDetail: { sectionId: string; opensPractice?: boolean };
  WorkedExample: { sectionId: string; exampleIndex: number };
  QuizSetup: { sectionId?: string } | undefined;
  TimedIntro: { mode: TimedMode };
  Player: { sessionId: string };
  Results: { sessionId: string };
  ResultItem: { sessionId: string; itemIndex: number };
  Review: undefined;
  Decks: undefined;
  /** Without `deck`, the due cards of every deck. */
  Study: { deck?: DeckId };
  Progress: undefined;
  History: undefined;
  Search: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
