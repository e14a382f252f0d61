import { useState } from 'react';

import type { Question } from '../../../domain/content';

export interface PassageToggle {
  isOpen: boolean;
  toggle: () => void;
}

/**
 * A passage starts open, and stays as the learner left it for its later questions. The feedback of
 * a reading question starts on the evidence alone.
 */
export function usePassageToggle(question: Question, isRevealed: boolean): PassageToggle {
  const [toggledKeys, setToggledKeys] = useState<Record<string, boolean>>({});
  const showsEvidence = isRevealed && question.type === 'single' && question.evidence !== null;
  const key = showsEvidence ? question.id : (question.passageId ?? '');
  const isOpen = toggledKeys[key] ?? !showsEvidence;
  return { isOpen, toggle: () => setToggledKeys({ ...toggledKeys, [key]: !isOpen }) };
}
