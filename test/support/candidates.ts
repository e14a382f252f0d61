import { DIFFICULTIES } from '../../src/domain/content';

/** Returns a bank of `sizes[n]` questions in section `s<n>`. The last two sections hold passages of five. */
export function createCandidates(sizes = Array(22).fill(180)) {
  let position = 0;
  return sizes.flatMap((size, sectionIndex) =>
    Array.from({ length: size }, (_, index) => {
      const groupIndex = Math.floor(index / 5);
      return {
        id: `s${sectionIndex}-q${index}`,
        sectionId: `s${sectionIndex}`,
        passageId: sectionIndex >= sizes.length - 2 ? `s${sectionIndex}-p${groupIndex}` : null,
        difficulty: DIFFICULTIES[groupIndex % 3],
        position: position++,
        wordCount: 60 + (index % 100),
      };
    }),
  );
}

export function countBy(items, getKey) {
  const counts = {};
  for (const item of items) counts[getKey(item)] = (counts[getKey(item)] ?? 0) + 1;
  return counts;
}

/** Returns whether the questions of each passage are adjacent and in passage order. */
export function arePassagesTogether(questions) {
  return questions.every(({ passageId, position }, index) => {
    const earlier = questions
      .slice(0, index)
      .findLast((other) => passageId && other.passageId === passageId);
    return !earlier || (earlier === questions[index - 1] && earlier.position < position);
  });
}

export function indexByPosition(candidates, getValue) {
  const values = [];
  candidates.forEach(
    (candidate, index) => (values[candidate.position] = getValue(candidate, index)),
  );
  return values;
}
