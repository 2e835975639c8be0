const ACCOUNT = `users.id as user_id, users.display_name, users.verified`;
const COURSE = `${ACCOUNT}, courses.id as course_id, courses.archived, courses.ta_grading,
  case when memberships.removed_at is null then memberships.role end as role,
  memberships.removed_at is not null as removed`;
const SEAT = `${COURSE}, sessions.id as session_id, seats.room_id, seats.admitted_at,
  coalesce(seats.status = 'admitted', false) as admitted,
  coalesce(seats.status = 'admitted' and sessions.state = 'live', false) as in_class`;

const courseOf = (courseId) => `left join courses on courses.id = ${courseId}
  left join memberships on memberships.course_id = courses.id and memberships.user_id = users.id`;

const lookUp = (columns, joins = '') =>
  `select ${columns} from tokens join users on users.id = tokens.user_id ${joins}
   where tokens.hash = $1 and tokens.expires_at > $2`;

const ACCOUNT_ONLY = lookUp(ACCOUNT);

/** What a request can be about, by the name of its id. Each leads to a course, and so to a role. */
export const SCOPES = {
  courseId: { noun: 'course', sql: lookUp(COURSE, courseOf('$3')) },
  activityId: {
    noun: 'activity',
    sql: lookUp(COURSE, courseOf('(select course_id from activities where id = $3)')),
  },
  sessionId: {
    noun: 'class',
    sql: lookUp(
      SEAT,
      `left join sessions on sessions.id = $3 ${courseOf('sessions.course_id')}
       left join seats on seats.session_id = sessions.id and seats.user_id = users.id`,
    ),
  },
};

/** Who holds this token and their standing right now, or undefined for a token that is no good. */
export function findActor({ db, clock }, tokenHash, scope, subjectId) {
  return scope
    ? db.row(SCOPES[scope].sql, [tokenHash, clock.now(), subjectId])
    : db.row(ACCOUNT_ONLY, [tokenHash, clock.now()]);
}
