import * as yup from 'yup';

import { id, instant, line, paragraph, roomIdList, wholeNumber } from './fields.js';
import { LIMITS } from './limits.js';

export const ACTIVITY_EVENTS = {
  /** To each student when it is assigned to them. */
  launched: 'activity:launched',
  /** To its students and the course's staff when it is closed or released; to staff at launch. */
  changed: 'activity:update',
  /** To the staff in the class that it was launched in. */
  progress: 'submission:progress',
};

export const ACTIVITY_TYPES = {
  assignment: 'Assignment',
  quiz: 'Quiz',
  test: 'Test',
  poll: 'Poll',
};

export const QUESTION_KINDS = {
  single: 'Single choice',
  multi: 'Multiple choice',
  text: 'Short text',
  file: 'File upload',
};

export const ACTIVITY_LIMITS = {
  titleLength: 120,
  questions: 100,
  promptLength: 2000,
  options: 10,
  optionLength: 300,
  points: 1000,
  timeLimitMin: LIMITS.sessionMinutes,
  answerLength: 3000,
  versions: 20,
  createRate: { points: 300, seconds: 3600 },
};

export const NOT_A_DRAFT_MESSAGE = 'A launched activity cannot be edited, only closed.';

const STATES = ['draft', 'launched', 'closed', 'released'];

/** An activity only moves forward, so of two reports on one the further state is the newer. */
export const isFurtherOn = (activity, other) =>
  STATES.indexOf(activity?.state) > STATES.indexOf(other?.state);

export const isChoice = ({ kind }) => kind === 'single' || kind === 'multi';

export const aboutActivity = (fields = {}) => yup.object({ activityId: id(), ...fields });

/** Reads "1,5" as well as "1.5". "1,000" could mean either of two numbers, so it is none. */
function typedNumber(value, typed) {
  if (typeof typed !== 'string') return value;
  const text = typed.normalize('NFKC').trim();
  if (text === '') return null;
  return /^\d*([.,]\d{0,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export function pointsField(max) {
  const message = `Points must be a number from 0 to ${max}, with at most two decimals.`;
  return yup
    .number()
    .transform(typedNumber)
    .typeError(message)
    .min(0, message)
    .max(max, message)
    .test('decimals', message, (value) => !value || Number(value.toFixed(2)) === value)
    .nullable();
}

/** An object keyed by question id. Its values can only be checked against the questions. */
export const byQuestion = () =>
  yup.mixed((value) => typeof value === 'object' && !Array.isArray(value)).required();

/** Points for some of these questions, as `{ marks }`. */
export const marksSchema = (questions) =>
  yup.object({
    marks: yup.object(
      Object.fromEntries(questions.map((question) => [question.id, pointsField(question.points)])),
    ),
  });

const oneOf = (labels, message) =>
  yup.string().oneOf(Object.keys(labels), message).required(message);

const questionSchema = yup.object({
  kind: oneOf(QUESTION_KINDS, 'Choose a kind of question.'),
  prompt: paragraph('A question', ACTIVITY_LIMITS.promptLength).default(''),
  options: yup
    .array(line('An option', ACTIVITY_LIMITS.optionLength).default(''))
    .max(ACTIVITY_LIMITS.options, `A question can have at most ${ACTIVITY_LIMITS.options} options.`)
    .default([]),
  correct: yup
    .array(wholeNumber('A correct option', 0, ACTIVITY_LIMITS.options - 1).required())
    .max(ACTIVITY_LIMITS.options)
    .default([])
    .test('exists', 'A correct answer must be one of the options.', (correct, { parent }) =>
      correct.every((index) => index < parent.options?.length),
    ),
  points: pointsField(ACTIVITY_LIMITS.points).default(1),
});

/** A draft needs only a type and a title. What else a launch needs is in `launchProblems`. */
export const draftSchema = yup.object({
  type: oneOf(ACTIVITY_TYPES, 'Choose a type of activity.'),
  title: line('Title', ACTIVITY_LIMITS.titleLength).required('Enter a title.'),
  questions: yup
    .array(questionSchema)
    .max(
      ACTIVITY_LIMITS.questions,
      `An activity can have at most ${ACTIVITY_LIMITS.questions} questions.`,
    )
    .default([]),
  timeLimitMin: wholeNumber('Time limit', 1, ACTIVITY_LIMITS.timeLimitMin)
    .transform(typedNumber)
    .nullable()
    .default(null),
  dueAt: instant('Due').nullable().default(null),
  target: yup.string().oneOf(['class', 'rooms'], 'Choose who it is for.').default('class'),
});

/**
 * A null `sessionId` is homework; left out, it is the course's live class if there is one. Null
 * `roomIds` are the whole class, whatever the target.
 */
export const launchSchema = aboutActivity({
  sessionId: id().nullable().optional(),
  roomIds: roomIdList().nullable(),
});

function questionNeeds(question, scored) {
  const { kind, prompt, options, correct, points } = question;
  const choice = isChoice(question);
  return [
    !prompt && 'its text',
    choice && options.length < 2 && 'at least two options',
    choice && options.includes('') && 'text in every option',
    scored && kind === 'single' && correct.length !== 1 && 'one correct answer',
    scored && kind === 'multi' && correct.length === 0 && 'a correct answer',
    scored && points === null && 'points',
  ].filter(Boolean);
}

/** What keeps a draft from being launched, as sentences. */
export function launchProblems({ type, questions, dueAt }, now) {
  const problems = questions.flatMap((question, index) => {
    const needs = questionNeeds(question, type !== 'poll').join(', ');
    return needs ? `Question ${index + 1} needs ${needs.replace(/, ([^,]+)$/, ' and $1')}.` : [];
  });
  if (questions.length === 0) problems.push('Add a question.');
  if (dueAt && new Date(dueAt) <= now) problems.push('The due time has passed.');
  return problems;
}
