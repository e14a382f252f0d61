import { saveCardProgress } from '../../src/db/flashcards';
import { queryContent } from '../support/bank';
import {
  countControls,
  doubleTap,
  getContentText,
  hasControl,
  hasText,
  tap,
} from '../support/learner';
import { launchApp } from '../support/phone';

const CARDS = queryContent("select * from flashcard where deck = 'tone' order by id");

/** Opens the tone deck with every card scheduled: the first `dueCount` today, the rest later. */
async function openScheduledDeck(dueCount) {
  const phone = await launchApp({
    prepare: async (database) => {
      for (const [index, { id }] of CARDS.entries()) {
        await saveCardProgress(database, id, {
          box: 1,
          dueOn: index < dueCount ? '2027-03-15' : '2027-03-20',
        });
      }
    },
  });
  await tap(/^Flashcards/);
  await tap(/^Tone and attitude words/);
  return phone;
}

async function rateCard(rating) {
  await tap('Show meaning');
  await tap(rating);
}

function readProgress(phone, card) {
  return phone.files.query('select box, due_on from card_progress where card_id = ?', card.id)[0];
}

test('five decks are listed with their counts', async () => {
  await launchApp();
  await tap(/^Flashcards/);
  expect(countControls(/, \d\d cards · 0 known, New$/)).toBe(5);
});

test('a new deck offers 20 cards, and a card flips to its meaning and example', async () => {
  await launchApp();
  await tap(/^Flashcards/);
  await tap(/^Tone and attitude words/);
  expect(hasControl('Card 1 of 20', 'progressbar')).toBe(true);
  await tap(/Turn the card over$/);
  expect(getContentText(CARDS[0].back)).toBeOnTheScreen();
  expect(getContentText(CARDS[0].example)).toBeOnTheScreen();
});

test('two taps on Know move a card up one box', async () => {
  const phone = await openScheduledDeck(2);
  await tap('Show meaning');
  expect(hasText('Back in 3 days')).toBe(true);
  await doubleTap('Know', 'Show meaning');
  expect(readProgress(phone, CARDS[0])).toEqual({ box: 2, due_on: '2027-03-18' });
  expect(hasControl('Show meaning')).toBe(true);
});

test('Again sends a card to box 0 and returns it after the others', async () => {
  const phone = await openScheduledDeck(2);
  await rateCard('Again');
  expect(readProgress(phone, CARDS[0])).toEqual({ box: 0, due_on: '2027-03-15' });
  await rateCard('Know');
  expect(hasText(CARDS[0].front)).toBe(true);
});

test('the finished state counts first tries, and the deck list follows', async () => {
  await openScheduledDeck(2);
  for (const rating of ['Again', 'Know', 'Know']) await rateCard(rating);
  expect(hasText('You knew 1 of 2 at the first try. The next cards are due tomorrow.')).toBe(true);
  await tap('Back to decks');
  expect(hasControl(/^Tone and attitude words, .*Up to date$/)).toBe(true);
});

test('a deck with nothing due says when its next cards are', async () => {
  await openScheduledDeck(0);
  expect([hasText('Nothing due today'), hasText('The next cards are due in 5 days.')]).toEqual([
    true,
    true,
  ]);
});

test('cards count toward neither the goal nor the streak', async () => {
  const phone = await openScheduledDeck(1);
  await rateCard('Know');
  expect(phone.files.countRows('day_stat')).toBe(0);
});

test('Next deck leads through each deck with due cards once', async () => {
  await launchApp({
    prepare: async (database) => {
      for (const deck of ['tone', 'signal']) {
        for (const [index, { id }] of queryContent(
          'select id from flashcard where deck = ?',
          deck,
        ).entries()) {
          await saveCardProgress(database, id, {
            box: 1,
            dueOn: index === 0 ? '2027-03-15' : '2027-03-20',
          });
        }
      }
    },
  });
  await tap(/^Flashcards/);
  await tap(/^Tone and attitude words/);
  await rateCard('Know');
  await tap('Next deck · 1 due');
  await rateCard('Know');
  expect([hasText('Deck done for today'), hasControl(/^Next deck/)]).toEqual([true, false]);
});
