import type { Question } from '../../src/domain/content';
import {
  checkAnswer,
  chooseAnyAnswer,
  dismissBadges,
  finishSet,
  openQuestion,
  openSection,
  startPractice,
} from '../preview/learner-actions';
import type { PreviewPage } from '../preview/preview-page';

/** Draws a first Challenge question that is short enough for the full-size countdown ring. */
const SHORT_QUESTION_SEED = 'a';

export interface TourContext {
  preview: PreviewPage;
  /** Captures the screen; with `pageCount`, also the screenfuls below it. */
  capture: (name: string, pageCount?: number) => Promise<void>;
  sampleBackup: string;
  longestQuestions: Question[];
}

async function finishCards(preview: PreviewPage) {
  const label = /^(Know|Show meaning)$/;
  while (await preview.find('button', label).isVisible()) await preview.tap(label);
}

async function tourFreshInstall({ preview, capture }: TourContext) {
  await preview.find('button', 'Continue').waitFor();
  await capture('onboarding-goal');
  await preview.tap('Continue');
  await capture('onboarding-reminders');
  await preview.page.evaluate('preview.reminders.isPermitted = false');
  await preview.tap('Turn on reminders');
  await capture('home', 2);
  for (const [name, label] of [
    ['sections', /^Sections$/],
    ['flashcards', /^Flashcards/],
    ['progress', /^Progress/],
  ] as const) {
    await preview.tap(label);
    await capture(name, name === 'progress' ? 2 : 1);
    await preview.tap('Back');
  }
  await preview.tap(/^Review/);
  await capture('mistakes-empty');
  await preview.tap('Bookmarks', 'tab');
  await capture('bookmarks-empty');
  await preview.tap('Back');
  await preview.tap('Search');
  await capture('search-empty');
  await preview.find('searchbox', /Search/).fill('asumption');
  await capture('search-no-matches');
  await preview.find('searchbox', /Search/).fill('water');
  await capture('search-results');
  await preview.tap('Back');
  await preview.tap('Settings');
  await capture('settings', 2);
  await preview.tap(/^Morning question/);
  await capture('time-picker');
  await preview.tap('Save time');
  await preview.tap(/^About/);
  await capture('about');
  await preview.tap('Done');
  await preview.pickBackup('{}');
  await capture('restore-refused');
  await preview.tap('OK');
  await preview.tap('Back');
  await preview.page.evaluate('preview.faults.failingReadCount = 1');
  await preview.tap(/^Mock Test/);
  await preview.tap('Start test');
  await capture('start-failed');
  await preview.tap('Back');
  await preview.page.evaluate('preview.faults.failingReadCount = 1');
  await preview.tap('Search');
  await preview.find('searchbox', /Search/).fill('river');
  await capture('load-failed');
  await preview.tap('Back');
  const errorCount = preview.errors.length;
  await preview.page.evaluate('void (preview.device.appVersion = Symbol())');
  await preview.tap('Settings');
  await preview.find('button', 'Restart').waitFor();
  await capture('error-boundary');
  // The injected render error is logged, and is not a failure of the tour.
  preview.errors.splice(errorCount);
  await preview.page.evaluate('preview.faults.failingReadCount = 1');
  await preview.tap('Restart');
  await preview.find('button', 'Carry on separately').waitFor();
  await capture('database-unreadable');
}

async function tourLearning({ preview, capture }: TourContext) {
  await preview.tap('Skip');
  await openSection(preview, 'Statement and assumption');
  await capture('section-detail', 3);
  await preview.tap(/^Medium worked example/);
  await preview.tap('Show first step');
  await preview.tap('Show next step');
  await preview.page.evaluate('preview.speaker.hasVoice = false');
  await preview.tap('Read example aloud');
  await capture('worked-example-no-voice');
  await preview.tap('Back');
  await preview.tap('Practice');
  await preview.findText(/^Read-aloud/).waitFor({ state: 'hidden' });
  await capture('practice-sheet');
  await preview.tap('Start practice');
  await preview.tap('Strike out option C');
  await chooseAnyAnswer(preview);
  await capture('option-selected');
  await preview.page.evaluate('preview.faults.failingWriteCount = 1');
  await checkAnswer(preview);
  await capture('save-failed');
  await preview.tap('Retry');
  await preview.tap('Close');
  await preview.tap('Quiz');
  await capture('quiz-setup-section');
  await preview.tap('All mixed', 'radio');
  await preview.tap('Statement reasoning');
  await capture('quiz-setup');
  await preview.tap('Start quiz');
  await finishSet(preview);
  await capture('badge-earned');
  await dismissBadges(preview);
  await capture('quiz-results');
  await preview.page.reload();
  await preview.tap(/^Unfinished/);
  await capture('unfinished');
  await preview.page.reload();
  await startPractice(preview, 'Para jumbles');
  await preview.drag(preview.find('listitem', /^Sentence A/), { x: 0, y: 110, holdMs: 400 }, () =>
    capture('jumble-dragging'),
  );
}

async function tourHistory({ preview, capture, sampleBackup }: TourContext) {
  await preview.tap('Skip');
  await preview.restoreBackup(sampleBackup);
  await capture('home');
  await preview.tap(/^Question of the Day/);
  await capture('daily-question');
  await chooseAnyAnswer(preview);
  await checkAnswer(preview);
  await preview.tap('Done');
  await capture('home-answered');
  await preview.tap('Sections');
  await capture('sections');
  await preview.tap('Back');
  await preview.tap(/^Review, /);
  await preview.drag(preview.page.getByRole('button', { name: /, Wrong / }).first(), {
    x: -130,
    y: 0,
    holdMs: 0,
  });
  await capture('mistakes-swiped');
  await preview.tapElement(preview.findText('Remove'));
  await capture('mistake-removed');
  await preview.tap('All sections');
  await capture('mistakes-filter');
  await preview.page.reload();
  await preview.tap(/^Progress/);
  await capture('progress', 6);
  await preview.tap(/^All results/);
  await capture('all-results');
  await preview.page.reload();
  await preview.tap(/^Flashcards/);
  await capture('decks');
  await preview.tap(/^Study \d+ due/);
  await capture('card-front');
  await preview.tap('Show meaning');
  await capture('card-back');
  await finishCards(preview);
  await capture('deck-finished');
  await preview.page.clock.setSystemTime('2027-03-13T19:04:00+05:30');
  await preview.page.reload();
  await preview.find('button', /^Evening question/).waitFor();
  await capture('home-evening');
  await preview.tap('Settings');
  await preview.pickBackup(sampleBackup);
  await capture('restore-preview');
  await preview.tap('Keep my progress');
  await preview.tap(/^Reset progress/);
  await capture('reset');
}

async function tourTimedModes({ preview, capture }: TourContext) {
  await preview.tap('Skip');
  await preview.tap(/^Exam Mode/);
  await capture('exam-intro');
  await preview.tap('Start exam');
  for (let index = 0; index < 6; index += 1) {
    await chooseAnyAnswer(preview);
    await preview.tap('Next');
  }
  await preview.tap('Mark');
  await capture('exam-question');
  await preview.tap('All questions');
  await capture('exam-grid');
  await preview.tap('Finish');
  await capture('exam-submit');
  await preview.tap('Keep working');
  await preview.tap('Close');
  await capture('exam-leave');
  await preview.tap('Leave for now');
  await capture('home-resume');
  await preview.page.clock.setSystemTime('2027-03-13T11:00:00+05:30');
  await preview.find('heading', /^Score/).waitFor();
  await dismissBadges(preview);
  await capture('exam-results', 2);
  await preview.tap(/^Question 1 · /);
  await capture('result-item');
  await preview.page.reload();
  await preview.tap(/^Challenge/);
  await capture('challenge-intro');
  await preview.tap('Start challenge');
  await capture('challenge-round');
  await preview.page.clock.setSystemTime('2027-03-13T11:05:00+05:30');
  await capture('challenge-timed-out');
  await preview.tap('Next round');
  await finishSet(preview);
  await capture('challenge-results');
}

async function tourCompletedDeck({ preview, capture }: TourContext) {
  await preview.tap('Skip');
  await preview.tap(/^Flashcards/);
  await preview.tap(/^Qualifiers/);
  while (!(await preview.findText('Nothing due today').isVisible())) {
    await finishCards(preview);
    await preview.tap('Back to decks');
    await preview.tap(/^Qualifiers/);
  }
  await capture('nothing-due');
}

async function tourShortChallengeQuestion({ preview, capture }: TourContext) {
  const url = new URL(preview.page.url());
  url.searchParams.set('seed', SHORT_QUESTION_SEED);
  await preview.tap('Skip');
  await preview.page.goto(url.href);
  await preview.tap(/^Challenge/);
  await preview.tap('Start challenge');
  await capture('challenge-short-question');
}

async function tourLongestQuestions({ preview, capture, longestQuestions }: TourContext) {
  await preview.tap('Skip');
  await preview.tap('Search');
  for (const question of longestQuestions) {
    await openQuestion(preview, question);
    if (await preview.find('button', 'Got it').isVisible()) {
      await preview.tap('Got it');
      await preview.tap('Back');
      await openQuestion(preview, question);
    }
    await capture(question.id, 2);
    await chooseAnyAnswer(preview);
    await checkAnswer(preview);
    await capture(`${question.id}-feedback`);
    await preview.tap('Done');
  }
}

export const TOURS = {
  fresh: tourFreshInstall,
  learning: tourLearning,
  history: tourHistory,
  timed: tourTimedModes,
  deck: tourCompletedDeck,
  challenge: tourShortChallengeQuestion,
  longest: tourLongestQuestions,
};
