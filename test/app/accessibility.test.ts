import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { findQuestions } from '../support/bank';
import {
  answerQuestion,
  getContentText,
  goToQuestion,
  hasControl,
  openSection,
  searchFor,
  startTimedMode,
  submitTest,
  tap,
} from '../support/learner';
import { launchApp } from '../support/phone';
import { storeSession, storeUnfinishedSession } from '../support/sessions';

function listControls() {
  return screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      node.props.onResponderGrant &&
      node.props.accessible &&
      !isHiddenFromAccessibility(node),
  );
}

/** Returns a description of each control that lacks a role, a label or a 48 dp target. */
function listFaultyControls() {
  const controls = listControls();
  expect(controls.length).toBeGreaterThan(0);
  return controls
    .map(({ props }) => ({
      role: props.role,
      label: props.accessibilityLabel,
      style: StyleSheet.flatten(props.style),
    }))
    .filter(
      ({ role, label, style }) =>
        !role || !label || !(style.flex === 1 || (style.minHeight >= 48 && style.minWidth >= 48)),
    );
}

const SCREENS = {
  Home: async () => {},
  'Section Detail': () => openSection('Weaken'),
  'Quiz Setup': () => openSection('Weaken').then(() => tap('Quiz')),
  Review: () => tap(/^Review, /),
  Flashcards: () => tap(/^Flashcards/).then(() => tap(/^Qualifiers/)),
  Progress: () => tap(/^Progress/),
  Search: () => tap('Search').then(() => searchFor('water')),
  Settings: () => tap('Settings'),
  'the question grid': () => startTimedMode('Mock Test').then(() => tap('All questions')),
  Results: () => startTimedMode('Mock Test').then(submitTest),
  Challenge: () => startTimedMode('Challenge'),
};

test.each(Object.keys(SCREENS))(
  'every control of %s has a role, a label and a 48 dp target',
  async (name) => {
    await launchApp({
      settings: { remindersOn: true },
      prepare: (database) =>
        storeSession(database, findQuestions("section_id = 'weaken'", 2), { outcomes: ['wrong'] }),
    });
    await SCREENS[name]();
    expect(listFaultyControls()).toEqual([]);
  },
);

describe('at 200% text on 320 dp', () => {
  const LARGE_TEXT = { width: 320, fontScale: 2 };
  const findLongest = (condition) =>
    findQuestions(
      `${condition} and word_count = (select max(word_count) from question where ${condition})`,
    )[0];

  test.each(['single', 'order', 'two_blank'])(
    'the longest %s question is answerable, and its explanation is not cut',
    async (type) => {
      const question = findLongest(`type = '${type}'`);
      const phone = await launchApp({
        ...LARGE_TEXT,
        prepare: (database) => storeUnfinishedSession(database, [question]),
      });
      await tap('Resume');
      await answerQuestion(phone);

      const explanation = getContentText(question.explanation);
      expect(explanation).toHaveStyle({ fontSize: 30 });
      expect(explanation.props.numberOfLines).toBeUndefined();
    },
  );

  test('the last cell of the 50-question grid is reachable', async () => {
    await launchApp(LARGE_TEXT);
    await startTimedMode('Exam Mode');
    await goToQuestion(50);
    expect(hasControl('Finish')).toBe(true);
  });
});
