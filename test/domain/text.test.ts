import * as fc from 'fast-check';

import { parseMarkup } from '../../src/domain/markup';
import { splitSentences } from '../../src/domain/question-text';
import { createSnippet, parseQuery } from '../../src/domain/search';
import { splitIntoChunks, toSpokenText } from '../../src/domain/speech';

test('markup splits into plain, highlighted and italic segments', () => {
  expect(parseMarkup('Say ==all==, not *some*.')).toEqual([
    { style: 'plain', text: 'Say ' },
    { style: 'highlight', text: 'all' },
    { style: 'plain', text: ', not ' },
    { style: 'italic', text: 'some' },
    { style: 'plain', text: '.' },
  ]);
});

test.each([
  ['It was _____ yet _____.', 'It was first blank yet second blank.'],
  ['It was _____.', 'It was blank.'],
  ['Drought : rain :: famine : ?', 'Drought is to rain as famine is to what?'],
  ['I. Prices rose.\nII. Sales fell.', 'one. Prices rose.\ntwo. Sales fell.'],
  ['Both I and II', 'Both one and two'],
  ['I think so.\nII. Sales fell.', 'I think so.\ntwo. Sales fell.'],
  ['My sister and I are here.', 'My sister and I are here.'],
  ['The ==key *idea*== and *this*', 'The key idea and this'],
])('%j is spoken as %j', (text, spokenText) => {
  expect(toSpokenText(text)).toBe(spokenText);
});

const prose = fc
  .array(fc.constantFrom('The', 'well', 'ran', 'dry.', 'Why?', '“No.”', '3.5', 'rain\n'), {
    maxLength: 200,
  })
  .map((words) => words.join(' '));

test('sentences concatenate to their text', () => {
  fc.assert(fc.property(prose, (text) => expect(splitSentences(text).join('')).toBe(text)));
});

test('chunks stay under the limit and lose no word', () => {
  const splitWords = (text) => text.split(/\s+/).filter(Boolean);
  fc.assert(
    fc.property(prose, fc.integer({ min: 10, max: 200 }), (text, maxLength) => {
      const chunks = splitIntoChunks(text, maxLength);
      expect(chunks.filter(({ length }) => length > maxLength)).toEqual([]);
      expect(chunks.flatMap(splitWords)).toEqual(splitWords(text));
    }),
  );
});

test.each([
  [' a ', null],
  ['CAFÉ', 'cafe'],
  ['author’s', "author's"],
  ['  main   idea ', 'main idea'],
])('the input %j becomes the query %j', (input, query) => {
  expect(parseQuery(input)).toBe(query);
});

test('a snippet marks the original spelling of the match, and starts at a word', () => {
  expect(
    createSnippet('Long after the rains had ended, the Café’s owner waited.', "cafe's"),
  ).toEqual({
    before: '…the rains had ended, the ',
    match: 'Café’s',
    after: ' owner waited.',
  });
});
