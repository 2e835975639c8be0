import { randomUUID } from 'node:crypto';

import {
  aboutActivity,
  ACTIVITY_LIMITS,
  draftSchema,
  isChoice,
  NOT_A_DRAFT_MESSAGE,
} from '#rules/activities.js';
import { aboutCourse, clientId } from '#rules/fields.js';
import { sumPoints } from '#rules/scoring.js';

import { conflict } from '../core/errors.js';
import { route } from '../core/operations.js';
import { refuseIfArchived } from '../courses/courses.js';
import { lockActivity } from './lookups.js';
import { staffView } from './views.js';

/** Drops what does not apply, such as options left over from another kind of question. */
const storedQuestion = (question, scored) => ({
  id: randomUUID(),
  kind: question.kind,
  prompt: question.prompt,
  options: isChoice(question) ? question.options : [],
  correct: scored && isChoice(question) ? [...new Set(question.correct)].sort() : [],
  points: scored ? question.points : 0,
});

const SET_DRAFT = `type = $2, title = $3, questions = $4, total_points = $5, time_limit_min = $6,
  due_at = $7, target = $8`;

function columnsOf({ type, title, questions, timeLimitMin, dueAt, target }) {
  const stored = questions.map((question) => storedQuestion(question, type !== 'poll'));
  const totalPoints = sumPoints(stored.map((question) => question.points));
  return [type, title, JSON.stringify(stored), totalPoints, timeLimitMin, dueAt, target];
}

async function lockDraft(tx, activityId) {
  const { state } = await lockActivity(tx, activityId);
  if (state !== 'draft') throw conflict(NOT_A_DRAFT_MESSAGE);
}

export const draftRoutes = [
  route('POST /courses/:courseId/activities', {
    capability: 'editActivities',
    schema: aboutCourse({ clientId, ...draftSchema.fields }),
    rate: ACTIVITY_LIMITS.createRate,
    status: 201,
    async handler({ input, actor }, { db, clock }) {
      refuseIfArchived(actor);
      const draft = await db.row(
        `insert into activities (course_id, type, title, questions, total_points, time_limit_min,
           due_at, target, created_at, client_id)
         values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         on conflict (course_id, client_id) do update set ${SET_DRAFT}
           where activities.state = 'draft'
         returning *`,
        [input.courseId, ...columnsOf(input), clock.now(), input.clientId],
      );
      if (!draft) throw conflict(NOT_A_DRAFT_MESSAGE);
      return staffView(draft);
    },
  }),

  route('PUT /activities/:activityId', {
    capability: 'editActivities',
    schema: aboutActivity(draftSchema.fields),
    handler: ({ input }, { db }) =>
      db.transaction(async (tx) => {
        await lockDraft(tx, input.activityId);
        const draft = await tx.row(`update activities set ${SET_DRAFT} where id = $1 returning *`, [
          input.activityId,
          ...columnsOf(input),
        ]);
        return staffView(draft);
      }),
  }),

  route('DELETE /activities/:activityId', {
    capability: 'editActivities',
    schema: aboutActivity(),
    handler: ({ input }, { db }) =>
      db.transaction(async (tx) => {
        await lockDraft(tx, input.activityId);
        await tx.row('delete from activities where id = $1', [input.activityId]);
      }),
  }),
];
