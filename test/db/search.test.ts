import { searchContent } from '../../src/db/search';
import { parseQuery } from '../../src/domain/search';
import { findQuestions, queryContent } from '../support/bank';
import { openTestDatabase } from '../support/database';

const ENTRIES = queryContent('select search_text from search_entry');

async function search(input, options = {}) {
  const { database } = await openTestDatabase();
  return searchContent(database, { query: parseQuery(input), kind: 'all', limit: 30, ...options });
}

test.each(['50%', '%%', '__', 'a_e', '\\\\', "'; drop table question; --", 'the', 'water'])(
  '%j matches literally',
  async (input) => {
    const { counts } = await search(input);
    expect(counts.question + counts.passage).toBe(
      ENTRIES.filter(({ searchText }) => searchText.includes(input)).length,
    );
  },
);

test.each([
  ["author's", 'author’s'],
  ['CAFÉ', 'cafe'],
])('%j and %j give the same results', async (first, second) => {
  const response = await search(first);
  expect(response.results.length).toBeGreaterThan(0);
  expect(await search(second)).toEqual(response);
});

test('an option is searched, and the explanation is not', async () => {
  const [question] = findQuestions("section_id = 'weaken'");
  expect((await search(question.options[2])).results.map(({ id }) => id)).toEqual([question.id]);
  expect((await search(question.explanation.split('==')[0])).results).toEqual([]);
});

test('every snippet marks the match', async () => {
  const { results } = await search('water', { limit: 5000 });
  expect(new Set(results.map(({ snippet }) => snippet.match.toLowerCase()))).toEqual(
    new Set(['water']),
  );
});

test('the kind filter narrows the results and keeps both counts', async () => {
  const { counts, results } = await search('water', { kind: 'passage', limit: 5000 });
  expect(results).toHaveLength(counts.passage);
  expect(counts.question).toBeGreaterThan(0);
});
