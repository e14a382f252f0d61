import { queryContent } from '../support/bank';
import { answerQuestion, getContentText, hasControl, openSection, tap } from '../support/learner';
import { launchApp } from '../support/phone';

test.each(queryContent('select title, id from section').map(({ title, id }) => [title, id]))(
  '2. %s opens a Practice set of 20 at each difficulty, and explains an answer',
  async (title, sectionId) => {
    const phone = await launchApp();
    await openSection(title);
    for (const difficulty of ['Easy', 'Medium', 'Hard']) {
      await tap('Practice');
      await tap(`${difficulty}, 60 new questions left`, 'radio');
      await tap('Start practice');
      expect(hasControl('Question 1 of 20', 'progressbar')).toBe(true);
      expect(phone.listSessionQuestions()).toMatchObject(
        Array(20).fill({ sectionId, difficulty: difficulty.toLowerCase() }),
      );

      const question = await answerQuestion(phone, 'wrong');

      expect(getContentText(question.explanation)).toBeOnTheScreen();
      await tap('Close');
    }
  },
);
