import Sqlite from 'better-sqlite3';

import { CONTENT_PATH } from './test-database-files';
import { decodeQuestion } from '../../src/db/question-rows';

const content = new Sqlite(CONTENT_PATH, { readonly: true });

function toCamelCase(row) {
  return Object.fromEntries(
    Object.entries(row).map(([key, value]) => [
      key.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      value,
    ]),
  );
}

export function queryContent(sql, ...parameters) {
  return content.prepare(sql).all(parameters).map(toCamelCase);
}

export function getQuestion(id) {
  return decodeQuestion(queryContent('select * from question where id = ?', id)[0]);
}

/** Returns the questions of the real bank that satisfy an SQL `condition`. */
export function findQuestions(condition, limit = 1) {
  return queryContent(
    `select * from question where ${condition} order by position limit ${limit}`,
  ).map(decodeQuestion);
}

export function getWrongAnswer({ type, correct, options, blankOptions }) {
  if (type === 'single') return (correct + 1) % options.length;
  if (type === 'two_blank') return [correct[0], (correct[1] + 1) % blankOptions[1].length];
  return [correct[1], correct[0], ...correct.slice(2)];
}
