import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../../../common/services-context';
import { getItemAt } from '../../../domain/collections';
import type { Question } from '../../../domain/content';
import type { Session, SessionItem } from '../../../domain/session';
import type { SessionEvent } from '../../../domain/session-events';
import { isTimedMode } from '../../../domain/session-modes';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { sendSessionEvent } from '../../../store/session-thunks';
import type { QuestionInput } from '../question/question-view';

/** A session without the fields that change on every tick. */
export type PlayedSession = Omit<Session, 'countdown' | 'visibleSince'>;

export interface Player {
  session: PlayedSession;
  item: SessionItem;
  question: Question;
  isLastItem: boolean;
  sendEvent: (event: SessionEvent) => void;
  moveTo: (targetIndex: number) => void;
  inputHandlers: Omit<QuestionInput, 'footer'>;
}

/** Reports when the session is on screen, so that time in the background is not counted. */
function useVisibilityEvents(sessionId: string): void {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(({ device }) => device.isForeground);
  const isVisible = useIsFocused() && isForeground;
  useEffect(() => {
    if (!isVisible) return;
    dispatch(sendSessionEvent(sessionId, { type: 'shown' }));
    return () => dispatch(sendSessionEvent(sessionId, { type: 'hidden' }));
  }, [dispatch, sessionId, isVisible]);
}

export function usePlayer(session: PlayedSession): Player {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { id, mode, items, currentIndex: itemIndex } = session;
  const item = getItemAt(items, itemIndex);
  const question = useAppSelector(({ sessions }) => sessions.questions[item.questionId]);
  if (!question) throw new Error(`question "${item.questionId}" of session "${id}" is not loaded`);

  useVisibilityEvents(id);
  useEffect(() => (isTimedMode(mode) ? device.keepScreenAwake() : undefined), [device, mode]);

  const sendEvent = (event: SessionEvent) => dispatch(sendSessionEvent(id, event));
  return {
    session,
    item,
    question,
    isLastItem: itemIndex === items.length - 1,
    sendEvent,
    moveTo: (targetIndex) => sendEvent({ type: 'moved', itemIndex, targetIndex }),
    inputHandlers: {
      onDraft: (draft) => {
        device.playHaptic('selection');
        sendEvent({ type: 'drafted', itemIndex, draft });
      },
      onToggleStrike: (optionIndex) => {
        device.playHaptic('selection');
        sendEvent({ type: 'strikeToggled', itemIndex, optionIndex });
      },
    },
  };
}
