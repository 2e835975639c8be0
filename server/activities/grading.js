import { isDeepStrictEqual } from 'node:util';

import { aboutActivity, byQuestion, marksSchema } from '#rules/activities.js';
import { id, wholeNumber } from '#rules/fields.js';
import { gradeOf, questionsToMark, scoreSubmission } from '#rules/scoring.js';

import { conflict, forbidden, invalid, notFound } from '../core/errors.js';
import { parse, route } from '../core/operations.js';
import { byName } from '../records/students.js';
import { lockWork } from './lookups.js';
import { countVersions } from './versions.js';

const ONE = '/activities/:activityId/submissions/:submissionId';

const keepWhere = (object, wanted) => Object.fromEntries(Object.entries(object).filter(wanted));

async function findSubmission(db, { activityId, submissionId }) {
  const submission = await db.row('select * from submissions where id = $1 and activity_id = $2', [
    submissionId,
    activityId,
  ]);
  if (!submission) throw notFound('That submission does not exist.');
  return submission;
}

async function withVersions(db, submission) {
  const versions = await db.rows(
    `select id, answers, submitted_at, received_at, automatic, flag, $3 and answers = $2 as counts
     from submission_versions where submission_id = $1 order by automatic desc, received_at`,
    [submission.id, submission.answers, submission.state !== 'in_progress'],
  );
  return { ...submission, points: gradeOf(submission), versions };
}

/** Changes only the questions named, so that two graders can share a submission. Null clears. */
async function mark(tx, services, { activity, submission }, input) {
  if ((input.revision ?? submission.revision) !== submission.revision) {
    throw conflict('Newer answers have arrived. Look at them before giving points.');
  }
  const questions = questionsToMark(activity.questions, submission.answers);
  if (Object.keys(input.marks).some((key) => !questions.some((question) => question.id === key))) {
    throw invalid('Points can only be given for text and file answers.', 'marks');
  }
  const given = parse(marksSchema(questions), input).marks;
  const marks = keepWhere({ ...submission.marks, ...given }, ([, points]) => points !== null);
  const score = scoreSubmission(activity, { ...submission, marks, reviewed: true });
  return tx.row(
    `update submissions set marks = $2, manual_score = $3, state = $4, reviewed = true
     where id = $1 returning *`,
    [submission.id, marks, score.manualScore, score.state],
  );
}

/** Makes a version the one that counts. Points stay only where the answer is the same. */
async function accept(tx, services, { activity, submission }, { versionId }) {
  const version = await tx.row(
    'select * from submission_versions where id = $1 and submission_id = $2',
    [versionId, submission.id],
  );
  if (!version) throw notFound('That version does not exist.');
  const marks = keepWhere(submission.marks, ([questionId]) =>
    isDeepStrictEqual(version.answers[questionId], submission.answers[questionId]),
  );
  return (await countVersions(tx, services, activity, [{ ...version, marks, reviewed: true }]))[0];
}

const reviewRoute = (name, fields, step) =>
  route(name, {
    capability: 'grade',
    schema: aboutActivity({ submissionId: id(), ...fields }),
    handler: ({ input, actor }, services) =>
      services.db.transaction(async (tx) => {
        const { userId } = await findSubmission(tx, input);
        if (userId === actor.userId) throw forbidden('You cannot grade your own work.');
        const work = await lockWork(tx, input.activityId, userId);
        if (work.submission.state === 'in_progress') {
          throw conflict('This student is still working, and has not submitted yet.');
        }
        return withVersions(tx, await step(tx, services, work, input));
      }),
  });

export const gradingRoutes = [
  route('GET /activities/:activityId/submissions', {
    capability: 'grade',
    schema: aboutActivity(),
    // A row for each student; one who has not started has a null `id` and `state`.
    async handler({ input }, { db }) {
      const rows = await db.rows(
        `select student_work.id, activity_id, user_id, display_name as name, state, started_at,
           submitted_at, received_at, automatic, late, flagged, auto_score, manual_score,
           points, coalesce(released, false) as released
         from student_work left join grades using (activity_id, user_id)
         join users on users.id = user_id
         where activity_id = $1 order by email`,
        [input.activityId],
      );
      return rows.sort(byName);
    },
  }),

  route(`GET ${ONE}`, {
    capability: 'grade',
    schema: aboutActivity({ submissionId: id() }),
    handler: async ({ input }, { db }) => withVersions(db, await findSubmission(db, input)),
  }),

  reviewRoute(
    `PATCH ${ONE}`,
    { marks: byQuestion(), revision: wholeNumber('revision', 0, 2 ** 31) },
    mark,
  ),
  reviewRoute(`POST ${ONE}/accept`, { versionId: id() }, accept),
];
