import { findQuestions } from './bank';
import { tap } from './learner';
import { launchApp } from './phone';
import { storeUnfinishedSession } from './sessions';

export const [JUMBLE] = findQuestions("type = 'order'");
export const [TWO_BLANK] = findQuestions("type = 'two_blank'");
export const [SINGLE] = findQuestions("section_id = 'weaken'");

export async function resumeMock(questions = [SINGLE, JUMBLE, TWO_BLANK], options = {}) {
  const phone = await launchApp({
    ...options,
    prepare: (database) => storeUnfinishedSession(database, questions, 'mock'),
  });
  await tap('Resume');
  return phone;
}

export async function leaveTest() {
  await tap('Close');
  await tap('Leave for now');
}
