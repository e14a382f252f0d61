import { queryContent } from '../support/bank';
import { countControls, hasControl, hasText, searchFor, tap } from '../support/learner';
import { launchApp } from '../support/phone';

async function openSearch() {
  await launchApp();
  await tap('Search');
}

test('one letter between spaces does not search', async () => {
  await openSearch();
  await searchFor(' a ');
  expect(hasText('Type at least 2 characters.')).toBe(true);
});

test('a word that is nowhere shows "No matches."', async () => {
  await openSearch();
  await searchFor('asumption');
  expect(hasText('No matches.')).toBe(true);
});

test('thousands of matches are counted, and only a screenful is drawn', async () => {
  await openSearch();
  await searchFor('the');
  expect(hasControl(/^All \d,\d{3}$/, 'radio')).toBe(true);
  expect(countControls(/^(Passage|Question), /)).toBeLessThan(20);
});

test('a passage result opens its five questions', async () => {
  const [passage] = queryContent(
    "select * from passage where section_id = 'reading_comprehension' limit 1",
  );
  await openSearch();
  await searchFor(passage.body.slice(0, 50));
  await tap(/^Passage, /);
  expect([hasText(passage.title), hasControl('Question 1 of 5', 'progressbar')]).toEqual([
    true,
    true,
  ]);
});

test.each(['assumption', 'weakens', 'paragraph', 'tone', 'monsoon', 'conclusion'])(
  'the suggestion "%s" has matches',
  async (suggestion) => {
    await openSearch();
    await tap(suggestion);
    expect(hasControl(/^All \d/, 'radio')).toBe(true);
  },
);
