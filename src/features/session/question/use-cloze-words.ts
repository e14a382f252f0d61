import { shallowEqual } from 'react-redux';

import type { SessionItem } from '../../../domain/session';
import { useAppSelector } from '../../../store/hooks';
import { selectIsWithheld } from '../../../store/sessions-slice';

/** Returns the word for each blank of a passage: the key once it is shown, otherwise the draft. */
export function useClozeWords(
  passageId: string | null,
  items: SessionItem[],
  showsEveryKey = false,
): Record<number, string | undefined> {
  return useAppSelector((state) => {
    const { sessions } = state;
    const words: Record<number, string | undefined> = {};
    for (const { questionId, attempt, draft } of passageId ? items : []) {
      const question = sessions.questions[questionId];
      if (question?.type !== 'single' || question.passageId !== passageId) continue;
      const isGraded = attempt !== null || showsEveryKey;
      if (isGraded && selectIsWithheld(state, questionId)) continue;
      const optionIndex = isGraded ? question.correct : draft;
      if (question.blankIndex !== null && typeof optionIndex === 'number') {
        words[question.blankIndex] = question.options[optionIndex];
      }
    }
    return words;
  }, shallowEqual);
}
