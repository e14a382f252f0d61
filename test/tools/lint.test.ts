import { BANK_RULES } from '../../tools/content/lint/bank-rules';
import { lintBank } from '../../tools/content/lint/lint-bank';
import { QUESTION_RULES } from '../../tools/content/lint/question-rules';
import { SECTION_RULES } from '../../tools/content/lint/section-rules';
import { listEntries, loadBank } from '../../tools/content/load-bank';

const BANK = loadBank();

/** Returns a bank that holds a copy of one real section and of the flashcards. */
function copyBank(sectionId) {
  const section = structuredClone(
    BANK.sections.find(({ definition }) => definition.id === sectionId),
  );
  const bank = { ...BANK, sections: [section], flashcards: structuredClone(BANK.flashcards) };
  const questions = listEntries(section).map(({ question }) => question);
  return { bank, section, questions, first: questions[0], second: questions[1] };
}

const extendKey = (question, text) => (question.options[question.correct] += text);

/** For each rule: the section to damage, and a damage that the rule must find. */
const DAMAGES = {
  'id-prefix': ['weaken', ({ first }) => (first.id = 'q_flaw_0001')],
  'unknown-skill': ['weaken', ({ first }) => (first.skill = 'guessing')],
  'stimulus-length': ['weaken', ({ first }) => (first.stimulus = 'word '.repeat(39))],
  'blank-count': ['sentence_completion', ({ first }) => (first.stimulus += ' _____')],
  'duplicate-option': [
    'weaken',
    ({ first }) => (first.options[0] = first.options[1].toUpperCase()),
  ],
  'key-length': ['weaken', ({ first }) => extendKey(first, ' and so on'.repeat(10))],
  'already-ruled-out-count': [
    'weaken',
    ({ first }) =>
      first.optionNotes.forEach((note) => note && (note.distractorType = 'already_ruled_out')),
  ],
  'majority-vote': [
    'fact_inference_judgement',
    ({ first }) => Object.assign(first, { options: ['FIJJ', 'IIJJ', 'FJJJ', 'FIFJ'], correct: 0 }),
  ],
  'explanation-length': ['weaken', ({ first }) => (first.explanation = '==Too short.==')],
  'explanation-highlight': [
    'weaken',
    ({ first }) => (first.explanation = first.explanation.replaceAll('==', '')),
  ],
  'option-reference': ['weaken', ({ first }) => (first.explanation += ' So option B wins.')],
  evidence: ['reading_comprehension', ({ first }) => (first.evidence += ' and more')],
  typography: ['weaken', ({ first }) => (first.stem += ' "Why?"')],
  unreviewed: ['weaken', ({ first }) => (first.stem += ' Choose one.')],
  'rejected-in-review': [
    'weaken',
    ({ section, first }) => (section.verdicts[first.id].secondAnswer = 'B also holds'),
  ],
  'section-file': [
    'stmt_assumption',
    ({ section }) => (section.source.strategyNote = 'Too short.'),
  ],
  'file-size': [
    'weaken',
    ({ section }) => section.items.slice(0, 31).forEach((item) => (item.file = 'one.yaml')),
  ],
  'difficulty-count': [
    'weaken',
    ({ first }) => (first.difficulty = first.difficulty === 'easy' ? 'hard' : 'easy'),
  ],
  'skill-share': [
    'weaken',
    ({ questions, first }) =>
      questions.slice(0, 46).forEach((question) => (question.skill = first.skill)),
  ],
  'reading-skill-share': [
    'reading_comprehension',
    ({ questions }) =>
      questions.forEach((question) => question.skill === 'tone' && (question.skill = 'detail')),
  ],
  'two-blank-share': [
    'sentence_completion',
    ({ section }) =>
      (section.items = section.items.filter(({ questions }) => questions[0].type === 'single')),
  ],
  'surface-guess': [
    'weaken',
    ({ questions }) => questions.forEach((question) => extendKey(question, ' Perhaps, possibly.')),
  ],
  'overlap-guess': [
    'weaken',
    ({ questions }) =>
      questions.forEach(
        (question) => (question.stimulus += ` ${question.options[question.correct]}`),
      ),
  ],
  'mean-key-length': [
    'weaken',
    ({ questions }) => questions.forEach((question) => extendKey(question, 'x'.repeat(20))),
  ],
  'repeated-opening': [
    'weaken',
    ({ questions }) =>
      questions
        .slice(0, 10)
        .forEach((question) => (question.stimulus = `Last year ${question.stimulus}`)),
  ],
  'repeated-proper-noun': [
    'weaken',
    ({ questions }) =>
      questions.slice(0, 10).forEach((question) => (question.stimulus += ' It was in Delhi.')),
  ],
  'repeated-target': [
    'analogies',
    ({ first, second }) =>
      Object.assign(second, {
        stimulus: first.stimulus,
        options: first.options,
        correct: first.correct,
      }),
  ],
  'rating-order': [
    'weaken',
    ({ section }) =>
      Object.values(section.verdicts).forEach((verdict) => (verdict.rating = 'medium')),
  ],
  'duplicate-id': ['weaken', ({ first, second }) => (second.id = first.id)],
  'repeated-reasoning': ['weaken', ({ first, second }) => (second.explanation = first.explanation)],
  'similar-stimuli': ['weaken', ({ first, second }) => (second.stimulus += ` ${first.stimulus}`)],
  'shared-phrases': [
    'weaken',
    ({ questions }) =>
      questions
        .slice(0, 22)
        .forEach((question) => (question.stimulus += ' This settles the whole matter.')),
  ],
  'repeated-name': [
    'weaken',
    ({ questions }) =>
      questions.slice(0, 5).forEach((question) => (question.stimulus += ' So says Zorblat.')),
  ],
  'deck-size': ['weaken', ({ bank }) => bank.flashcards.splice(0, 10)],
  'repeated-card': ['weaken', ({ bank }) => (bank.flashcards[1].front = bank.flashcards[0].front)],
  'card-typography': ['weaken', ({ bank }) => (bank.flashcards[0].example += ' ==unclosed')],
};

const listFailedRules = (bank) => lintBank(bank).map(({ rule }) => rule);

test.each([...QUESTION_RULES, ...SECTION_RULES, ...BANK_RULES].map(({ name }) => name))(
  '%s passes the real section and fails a damaged one',
  (ruleName) => {
    const [sectionId, damage] = DAMAGES[ruleName];
    const copy = copyBank(sectionId);
    expect(listFailedRules(copy.bank)).not.toContain(ruleName);
    damage(copy);
    expect(listFailedRules(copy.bank)).toContain(ruleName);
  },
);

test.each([
  ['longest', (question) => extendKey(question, 'x'.repeat(200))],
  ['shortest', (question) => (question.options[question.correct] = 'Yes')],
  ['most hedged', (question) => extendKey(question, ' perhaps maybe probably')],
  ['negated', (question) => extendKey(question, ' not')],
  ['position A', (question) => (question.correct = 0)],
])('a key that is always "%s" is named with its score', (strategy, damage) => {
  const { bank, questions } = copyBank('weaken');
  questions.forEach(damage);
  expect(lintBank(bank).map(({ message }) => message)).toContainEqual(
    expect.stringMatching(new RegExp(`picking "${strategy}" scores [\\d.]+%; limit 25.0% ± 10.0%`)),
  );
});

test('the guess limit widens for a smaller section', () => {
  const { bank, section, questions } = copyBank('weaken');
  section.items = section.items.slice(0, 20);
  questions.forEach((question) => (question.correct = 0));
  expect(lintBank(bank).map(({ message }) => message)).toContain(
    'weaken: picking "position A" scores 100.0%; limit 25.0% ± 30.0%',
  );
});

test('a scope leaves out the findings of other sections', () => {
  const { bank, first } = copyBank('weaken');
  first.skill = 'guessing';
  expect([lintBank(bank, 'weaken').length, lintBank(bank, 'flaw').length]).toEqual([1, 0]);
});
