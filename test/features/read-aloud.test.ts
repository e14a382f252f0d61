import { toSpokenText } from '../../src/domain/speech';
import { findQuestions, queryContent } from '../support/bank';
import { answerQuestion, hasControl, hasText, openSection, tap } from '../support/learner';
import { launchApp } from '../support/phone';
import { storeUnfinishedSession } from '../support/sessions';

const QUESTIONS = findQuestions("section_id = 'weaken'", 2);

async function startReading(questions = QUESTIONS, subject = 'question') {
  const phone = await launchApp({
    settings: { speechRate: 1.3 },
    prepare: (database) => storeUnfinishedSession(database, questions),
  });
  await tap('Resume');
  await tap(`Read ${subject} aloud`);
  return { phone, speaker: phone.fakes.speaker };
}

test('a question is read with its options, at the chosen rate, without its explanation', async () => {
  const { speaker } = await startReading();
  const [{ text, rate }] = speaker.utterances;
  expect(rate).toBe(1.3);
  expect(text).toContain(QUESTIONS[0].options[3]);
  expect(text).not.toContain(toSpokenText(QUESTIONS[0].explanation));
});

test('the explanation is read once it is visible', async () => {
  const { phone, speaker } = await startReading();
  await answerQuestion(phone);
  await tap('Read question aloud');
  expect(speaker.utterances.at(-1).text).toContain(toSpokenText(QUESTIONS[0].explanation));
});

test('a passage has its own button', async () => {
  const questions = findQuestions("section_id = 'reading_comprehension'");
  const [{ body }] = queryContent('select body from passage where id = ?', questions[0].passageId);
  const { speaker } = await startReading(questions, 'passage');
  expect(speaker.utterances[0].text).toContain(toSpokenText(body));
});

test.each([
  ['a second tap', () => tap('Stop reading')],
  ['leaving the screen', () => tap('Close')],
  ['the background', (phone) => phone.setAppState('background')],
])('speech stops on %s', async (_, interrupt) => {
  const { phone, speaker } = await startReading();
  expect(speaker.isSpeaking).toBe(true);
  await interrupt(phone);
  expect(speaker.isSpeaking).toBe(false);
});

test('speech stops on Next', async () => {
  const { phone, speaker } = await startReading();
  await answerQuestion(phone);
  await tap('Read question aloud');
  await tap('Next');
  expect(speaker.isSpeaking).toBe(false);
});

test('a strategy note is read, and stops when another screen opens above it', async () => {
  const { fakes } = await launchApp();
  await openSection('Weaken');
  await tap('Read strategy aloud');
  expect(fakes.speaker.utterances[0].text).not.toMatch(/==|\*/);
  await tap(/^Easy worked example/);
  expect(fakes.speaker.isSpeaking).toBe(false);
});

test('a worked example is read only as far as its visible steps', async () => {
  const steps = JSON.parse(
    queryContent("select steps from worked_example where id = 'w_weaken_easy'")[0].steps,
  );
  const { fakes } = await launchApp();
  await openSection('Weaken');
  await tap(/^Easy worked example/);
  await tap('Show first step');
  await tap('Read example aloud');
  expect(
    steps.slice(0, 2).map(({ heading }) => fakes.speaker.utterances[0].text.includes(heading)),
  ).toEqual([true, false]);
});

test('the front of a card is read alone, and a flip stops it', async () => {
  const [{ front }] = queryContent("select front from flashcard where deck = 'tone' order by id");
  const { fakes } = await launchApp();
  await tap(/^Flashcards/);
  await tap(/^Tone and/);
  await tap('Read card aloud');
  await tap('Show meaning');
  expect(fakes.speaker.utterances.map(({ text }) => text)).toEqual([front]);
  expect(fakes.speaker.isSpeaking).toBe(false);
});

test('without a voice, a toast says so', async () => {
  const { fakes } = await launchApp();
  fakes.speaker.hasVoice = false;
  await tap('Settings');
  await tap('Listen');
  expect([hasText('Read-aloud not available on this device'), hasControl('Listen')]).toEqual([
    true,
    true,
  ]);
});

test('a cloze passage stops on Next, although it stays on screen', async () => {
  const { phone, speaker } = await startReading(
    findQuestions("section_id = 'cloze'", 2),
    'passage',
  );
  await answerQuestion(phone);
  expect(speaker.isSpeaking).toBe(true);
  await tap('Next');
  expect(speaker.isSpeaking).toBe(false);
});

test('a cloze question is read with the sentence of its blank', async () => {
  const { speaker } = await startReading(findQuestions("section_id = 'cloze'"));
  expect(speaker.utterances[0].text).toMatch(/blank.*Which option best fills blank 1/s);
});

test('a jumble is read in the order on screen', async () => {
  const { speaker } = await startReading(findQuestions("type = 'order'"));
  await tap('Move sentence A down');
  await tap('Read question aloud');
  expect(
    speaker.utterances
      .at(-1)
      .text.match(/^[A-E](?=\. )/gm)
      .slice(0, 2),
  ).toEqual(['B', 'A']);
});
