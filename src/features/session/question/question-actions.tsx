import { getQuestionSpeech } from './question-speech';
import { ReadAloudButton } from '../../../common/read-aloud';
import { useSection } from '../../../common/section-label';
import type { Question } from '../../../domain/content';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { toggleBookmark } from '../../../store/study-thunks';
import { IconButton } from '../../../ui/button';
import type { ColorToken } from '../../../ui/colors';

interface QuestionActionsProps {
  question: Question;
  isRevealed: boolean;
  /** Set on a coloured header. */
  color?: ColorToken;
}

export function QuestionActions({ question, isRevealed, color }: QuestionActionsProps) {
  const dispatch = useAppDispatch();
  const { directions } = useSection(question.sectionId);
  const isBookmarked = useAppSelector(({ bookmarks }) => question.id in bookmarks);
  const bookmarkColor = color ?? (isBookmarked ? 'selected' : 'textPrimary');
  return (
    <>
      <ReadAloudButton
        subject="question"
        text={getQuestionSpeech(question, directions, isRevealed)}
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
