import { findQuestions } from './bank';
import { tap } from './learner';
import { launchApp } from './phone';
import { storeUnfinishedSession } from './sessions';

export const SINGLE_QUESTIONS = findQuestions("section_id = 'weaken'", 3);

export async function resumeQuiz(questions, options = {}) {
  const phone = await launchApp({
    ...options,
    prepare: (database) => storeUnfinishedSession(database, questions),
  });
  await tap('Resume');
  return phone;
}
