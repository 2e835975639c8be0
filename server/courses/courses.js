import {
  courseChangeSchema,
  courseSchema,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  joinCourseSchema,
} from '#rules/courses.js';
import { aboutCourse, nothing } from '#rules/fields.js';
import { RATES } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';

import { conflict, notAllowed, notFound } from '../core/errors.js';
import { route } from '../core/operations.js';
import { randomText } from '../core/randomText.js';
import { announceCourse, announceMember } from './announce.js';

const randomJoinCode = () => randomText(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);

export function refuseIfArchived(course) {
  if (course.archived) throw conflict('This course is archived.');
}

/** The user's courses, or just the one asked for, with what their role may see. */
async function listCourses({ db, clock }, userId, courseId = null) {
  const courses = await db.rows(
    `select courses.id, title, term, join_code, owner_id, archived, ta_grading, meeting_links, role,
       (select count(*) from memberships
        where course_id = courses.id and removed_at is null) as member_count,
       (select id from sessions where course_id = courses.id and state = 'live'
        order by went_live_at desc limit 1) as live_session_id,
       (select min(starts_at) from sessions where course_id = courses.id and state = 'scheduled'
        and starts_at + make_interval(mins => duration_min) > $3) as next_session_at
     from courses join memberships on course_id = courses.id
     where user_id = $1 and removed_at is null and ($2::uuid is null or courses.id = $2)
     order by archived, created_at desc`,
    [userId, courseId, clock.now()],
  );
  return courses.map(({ joinCode, meetingLinks, ...course }) => ({
    ...course,
    ...(isStaff(course.role) && { joinCode }),
    ...(course.role === 'instructor' && { meetingLinks }),
  }));
}

const showCourse = async (services, userId, courseId) =>
  (await listCourses(services, userId, courseId))[0];

async function insertCourse(db, details, ownerId, now) {
  const created = await db.row(
    `with course as (
       insert into courses (title, term, join_code, owner_id, created_at, client_id)
       values ($1, $2, $3, $4, $5, $6) on conflict do nothing returning id)
     insert into memberships (course_id, user_id, role, added_at)
     select id, $4, 'instructor', $5 from course returning course_id`,
    [details.title, details.term, randomJoinCode(), ownerId, now, details.clientId],
  );
  if (created) return created.courseId;
  const sentBefore = await db.row(
    'update courses set title = $1, term = $2 where owner_id = $3 and client_id = $4 returning id',
    [details.title, details.term, ownerId, details.clientId],
  );
  // Otherwise it was the join code that was taken.
  return sentBefore?.id ?? insertCourse(db, details, ownerId, now);
}

async function replaceJoinCode(tx, courseId) {
  const replaced = await tx.row(
    `update courses set join_code = $2
     where id = $1 and not exists (select from courses where join_code = $2) returning id`,
    [courseId, randomJoinCode()],
  );
  if (!replaced) await replaceJoinCode(tx, courseId);
}

/** Does nothing for someone who is a member already, or was removed. */
async function enrolStudent(tx, services, courseId, userId) {
  const added = await tx.row(
    `insert into memberships (course_id, user_id, role, added_at)
     values ($1, $2, 'student', $3) on conflict do nothing returning user_id`,
    [courseId, userId, services.clock.now()],
  );
  if (!added) return;
  await services.runHooks('member:changed', tx, { courseId, userId });
  announceMember(tx, services, courseId, userId);
}

export const courseRoutes = [
  route('GET /courses', {
    capability: 'readAccount',
    schema: nothing,
    handler: ({ actor }, services) => listCourses(services, actor.userId),
  }),

  route('POST /courses', {
    capability: 'useAccount',
    schema: courseSchema,
    rate: RATES.createCourse,
    status: 201,
    async handler({ input, actor }, services) {
      const courseId = await insertCourse(services.db, input, actor.userId, services.clock.now());
      return showCourse(services, actor.userId, courseId);
    },
  }),

  route('POST /courses/join', {
    capability: 'useAccount',
    schema: joinCourseSchema,
    rate: RATES.joinCourse,
    async handler({ input, actor }, services) {
      const { db } = services;
      const course = await db.row('select id, archived from courses where join_code = $1', [
        input.joinCode,
      ]);
      if (!course) throw notFound('No course has that code. Check it and try again.', 'joinCode');
      refuseIfArchived(course);
      await db.transaction((tx) => enrolStudent(tx, services, course.id, actor.userId));
      const joined = await showCourse(services, actor.userId, course.id);
      if (joined) return joined;
      throw notAllowed('removed', 'You were removed from this course. Ask for a new invitation.');
    },
  }),

  route('GET /courses/:courseId', {
    capability: 'readCourse',
    schema: aboutCourse(),
    handler: ({ actor }, services) => showCourse(services, actor.userId, actor.courseId),
  }),

  route('PATCH /courses/:courseId', {
    capability: 'manageCourse',
    schema: aboutCourse(courseChangeSchema.fields),
    async handler({ input, actor }, services) {
      await services.db.transaction(async (tx) => {
        await tx.row(
          `update courses set title = coalesce($2, title), term = coalesce($3, term),
             archived = coalesce($4, archived), ta_grading = coalesce($5, ta_grading)
           where id = $1`,
          [input.courseId, input.title, input.term, input.archived, input.taGrading],
        );
        if (input.newJoinCode) await replaceJoinCode(tx, input.courseId);
        announceCourse(tx, services, input.courseId);
      });
      return showCourse(services, actor.userId, input.courseId);
    },
  }),
];
