import type { QuestionRow } from './content-tables';
import { getOptionTypes } from '../domain/coaching';
import type { Question } from '../domain/content';
import { countWords } from '../domain/markup';
import { getQuestionPreview, getQuestionText } from '../domain/question-text';

function getNotes(question: Question): unknown {
  if (question.type === 'order') return question.links;
  return question.type === 'single' ? question.optionNotes : question.blankNotes;
}

export function encodeQuestion(
  question: Question,
  position: number,
  passageTitle: string | undefined,
): QuestionRow {
  const single = question.type === 'single' ? question : null;
  return {
    id: question.id,
    position,
    sectionId: question.sectionId,
    passageId: question.passageId,
    difficulty: question.difficulty,
    skill: question.skill,
    type: question.type,
    wordCount: countWords(getQuestionText(question)),
    optionTypes: JSON.stringify(getOptionTypes(question)),
    preview: getQuestionPreview(question, passageTitle),
    stimulus: question.stimulus,
    statements: JSON.stringify(single?.statements ?? []),
    stem: question.stem,
    options: JSON.stringify(question.type === 'two_blank' ? [] : question.options),
    blankOptions: question.type === 'two_blank' ? JSON.stringify(question.blankOptions) : null,
    correct: JSON.stringify(question.correct),
    explanation: question.explanation,
    notes: JSON.stringify(getNotes(question)),
    evidence: single?.evidence ?? null,
    blankIndex: single?.blankIndex ?? null,
  };
}

export function decodeQuestion(row: QuestionRow): Question {
  const { id, sectionId, passageId, difficulty, skill, stimulus, stem, explanation } = row;
  const base = { id, sectionId, passageId, difficulty, skill, stimulus, stem, explanation };
  const correct = JSON.parse(row.correct);
  const options = JSON.parse(row.options);
  const notes = JSON.parse(row.notes);
  switch (row.type) {
    case 'order':
      return { ...base, type: 'order', options, correct, links: notes };
    case 'two_blank': {
      const blankOptions = JSON.parse(row.blankOptions ?? '[]');
      return { ...base, type: 'two_blank', blankOptions, blankNotes: notes, correct };
    }
    case 'single':
      return {
        ...base,
        type: 'single',
        statements: JSON.parse(row.statements),
        options,
        optionNotes: notes,
        correct,
        evidence: row.evidence,
        blankIndex: row.blankIndex,
      };
  }
}
