import { ACTIVITY_LIMITS } from './activities.js';
import { cleanText } from './fields.js';

const isOption = (question, value) =>
  Number.isInteger(value) && value >= 0 && value < question.options.length;

const arePicks = (question, value, most) =>
  Array.isArray(value) && value.length <= most && value.every((pick) => isOption(question, pick));

const SHAPES = {
  single: {
    fits: (question, value) => isOption(question, value) || arePicks(question, value, 1),
    wanted: 'one of its options',
  },
  multi: {
    fits: (question, value) => arePicks(question, value, ACTIVITY_LIMITS.options),
    wanted: 'a list of its options',
  },
  text: {
    fits: (question, value) =>
      typeof value === 'string' && value.length <= ACTIVITY_LIMITS.answerLength,
    wanted: `text of at most ${ACTIVITY_LIMITS.answerLength} characters`,
  },
  file: {
    fits: (question, value) => typeof value.fileUrl === 'string',
    wanted: 'an uploaded file',
  },
};

/**
 * Why these answers, by question id, do not fit the questions, or null when they do. An answer is
 * an option's index, a list of them, text or `{ fileUrl }`, by its question's kind; null is blank.
 */
export function answersProblem(questions, answers) {
  for (const [questionId, value] of Object.entries(answers)) {
    const index = questions.findIndex((question) => question.id === questionId);
    if (index < 0) return 'An answer is for a question that this activity does not have.';
    const { fits, wanted } = SHAPES[questions[index].kind];
    if (value !== null && !fits(questions[index], value)) {
      return `The answer to question ${index + 1} must be ${wanted}.`;
    }
  }
  return null;
}

/** An answer in the one form in which it is stored, or null when it is blank. */
export function tidyAnswer(value) {
  if (typeof value === 'string') return cleanText(value) || null;
  if (!Array.isArray(value)) return value ?? null;
  return value.length > 0 ? [...new Set(value)].sort((a, b) => a - b) : null;
}

/** Tidied, with blanks left out. */
export const tidyAnswers = (answers) =>
  Object.fromEntries(
    Object.entries(answers)
      .map(([questionId, value]) => [questionId, tidyAnswer(value)])
      .filter(([, value]) => value !== null),
  );

export const answeredCount = (answers) => Object.keys(tidyAnswers(answers)).length;

/**
 * An attempt's `{ answers, answeredAt }` with `changes` that were made at `changedAt`. Each question
 * keeps its newest answer, so a device that was offline loses nothing to work on other questions.
 */
export function withChanges(attempt, changes, changedAt) {
  const answers = { ...attempt.answers };
  const answeredAt = { ...attempt.answeredAt };
  for (const [questionId, value] of Object.entries(changes)) {
    if (changedAt < answeredAt[questionId]) continue;
    answers[questionId] = value;
    answeredAt[questionId] = Number(changedAt);
  }
  return { answers: tidyAnswers(answers), answeredAt };
}
