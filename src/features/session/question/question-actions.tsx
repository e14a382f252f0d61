import { useEffect } from 'react';

import { getQuestionSpeech } from './question-speech';
import { ReadAloudButton } from '../../../common/read-aloud';
import { useSection } from '../../../common/section-label';
import type { Draft } from '../../../domain/answer';
import type { Question } from '../../../domain/content';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { stopSpeech } from '../../../store/speech-thunks';
import { toggleBookmark } from '../../../store/study-thunks';
import { IconButton } from '../../../ui/button';
import type { ColorToken } from '../../../ui/colors';

interface QuestionActionsProps {
  question: Question;
  draft: Draft | null;
  isRevealed: boolean;
  /** Set on a coloured header. */
  color?: ColorToken;
}

export function QuestionActions({ question, draft, isRevealed, color }: QuestionActionsProps) {
  const dispatch = useAppDispatch();
  const { directions } = useSection(question.sectionId);
  const isBookmarked = useAppSelector(({ bookmarks }) => question.id in bookmarks);
  const passage = useAppSelector(({ sessions }) => sessions.passages[question.passageId ?? '']);
  // This also stops a passage, whose own button stays mounted from one question to the next.
  useEffect(() => () => dispatch(stopSpeech()), [dispatch, question.id]);
  const bookmarkColor = color ?? (isBookmarked ? 'selected' : 'textPrimary');
  return (
    <>
      <ReadAloudButton
        subject="question"
        text={getQuestionSpeech({ question, passage, directions, draft, isRevealed })}
        color={color}
      />
      <IconButton
        icon="bookmark"
        label={isBookmarked ? 'Remove bookmark' : 'Bookmark'}
        color={bookmarkColor}
        fill={isBookmarked ? bookmarkColor : undefined}
        onPress={() => dispatch(toggleBookmark(question.id))}
      />
    </>
  );
}
