import { gathered } from './gathered.js';

const ACCOUNT = `users.id as user_id, users.display_name, users.verified`;
const COURSE = `${ACCOUNT}, courses.id as course_id, courses.archived, courses.ta_grading,
  case when memberships.removed_at is null then memberships.role end as role,
  memberships.removed_at is not null as removed`;
const SEAT = `${COURSE}, sessions.id as session_id, seats.room_id, seats.admitted_at,
  coalesce(seats.status = 'admitted', false) as admitted,
  coalesce(seats.status = 'admitted' and sessions.state = 'live', false) as in_class`;

const courseOf = (courseId) => `left join courses on courses.id = ${courseId}
  left join memberships on memberships.course_id = courses.id and memberships.user_id = users.id`;

// The list is JSON, whose length PostgreSQL does not plan for, so that it plans only once.
const lookUp = (columns, joins = '') =>
  `select actor.* from json_to_recordset($1) as asked (place int, hash text, subject uuid)
   left join lateral (
     select ${columns} from tokens join users on users.id = tokens.user_id ${joins}
     where tokens.hash = asked.hash and tokens.expires_at > $2 limit 1) as actor on true
   order by place`;

const ACCOUNT_ONLY = lookUp(ACCOUNT);

/** What a request can be about, by the name of its id. Each leads to a course, and so to a role. */
export const SCOPES = {
  courseId: { noun: 'course', sql: lookUp(COURSE, courseOf('asked.subject')) },
  activityId: {
    noun: 'activity',
    sql: lookUp(COURSE, courseOf('(select course_id from activities where id = asked.subject)')),
  },
  sessionId: {
    noun: 'class',
    sql: lookUp(
      SEAT,
      `left join sessions on sessions.id = asked.subject ${courseOf('sessions.course_id')}
       left join seats on seats.session_id = sessions.id and seats.user_id = users.id`,
    ),
  },
};

/**
 * Returns `findActor(tokenHash, scope, subjectId)`: who holds a token and their standing right now,
 * or undefined for a token that is no good. When a whole class asks at once, they share a query.
 */
export function createActorFinder({ db, clock }) {
  const finderFor = (sql) =>
    gathered(0, (requests) => {
      const asked = requests.map((request, place) => ({ ...request, place }));
      return db.rows(sql, [JSON.stringify(asked), clock.now()]);
    });
  const findAccount = finderFor(ACCOUNT_ONLY);
  const finders = new Map(
    Object.entries(SCOPES).map(([scope, { sql }]) => [scope, finderFor(sql)]),
  );

  return async (hash, scope, subject) => {
    const actor = await (scope ? finders.get(scope) : findAccount)({ hash, subject });
    return actor.userId ? actor : undefined;
  };
}
