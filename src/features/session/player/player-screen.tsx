import { shallowEqual } from 'react-redux';

import { FeedbackPlayer } from './feedback-player';
import { TestPlayer } from './test-player';
import type { PlayedSession } from './use-player';
import type { ScreenProps } from '../../../common/routes';
import { isTestMode } from '../../../domain/session-modes';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/store';

function selectPlayedSession(state: RootState, sessionId: string): PlayedSession | undefined {
  const session = state.sessions.byId[sessionId];
  if (!session) return undefined;
  const { countdown, visibleSince, ...playedSession } = session;
  return playedSession;
}

export function PlayerScreen({ route }: ScreenProps<'Player'>) {
  const session = useAppSelector(
    (state) => selectPlayedSession(state, route.params.sessionId),
    shallowEqual,
  );
  if (!session) return null;
  return isTestMode(session.mode) ? (
    <TestPlayer session={session} />
  ) : (
    <FeedbackPlayer session={session} />
  );
}
