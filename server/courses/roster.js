import { invitationSchema, roleSchema } from '#rules/courses.js';
import { aboutCourse, id } from '#rules/fields.js';
import { RATES } from '#rules/limits.js';
import { compareNames } from '#rules/names.js';
import { isStaff, ROLE_LABELS, ROLES } from '#rules/permissions.js';

import { forbidden, invalid, notFound } from '../core/errors.js';
import { route } from '../core/operations.js';
import { announceMember } from './announce.js';
import { refuseIfArchived } from './courses.js';

const byRoleAndName = (a, b) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) ||
  compareNames(a.displayName, b.displayName) ||
  a.addedAt - b.addedAt;

/** Turns the invitations to a verified user's address into memberships. */
export async function acceptInvitations(tx, { user }, services) {
  const joined = await tx.rows(
    `with accepted as (delete from invitations where email = $2 returning course_id, role)
     insert into memberships (course_id, user_id, role, added_at)
     select course_id, $1, role, $3 from accepted
     on conflict (course_id, user_id) do update set role = excluded.role, removed_at = null
       where memberships.removed_at is not null or memberships.role <> 'instructor'
     returning course_id`,
    [user.id, user.email, services.clock.now()],
  );
  for (const { courseId } of joined) {
    await services.runHooks('member:changed', tx, { courseId, userId: user.id });
    announceMember(tx, services, courseId, user.id);
  }
}

/** Gives a member another role, or removes them. The owner stays an instructor. */
function changeMember(services, { courseId, userId, role = null }, removedAt = null) {
  return services.db.transaction(async (tx) => {
    const member = await tx.row(
      `update memberships set role = coalesce($3, role), removed_at = $4
       where course_id = $1 and user_id = $2 and removed_at is null
       returning user_id = (select owner_id from courses where id = $1) as owner`,
      [courseId, userId, role, removedAt],
    );
    if (!member) throw notFound('That person is not in this course.');
    if (member.owner)
      throw forbidden("The course's owner cannot be removed or given another role.");
    await services.runHooks('member:changed', tx, { courseId, userId });
    announceMember(tx, services, courseId, userId);
  });
}

async function storeInvitation(tx, services, { courseId, email, role }) {
  const user = await tx.row(
    `select users.id, email, role from users left join memberships
       on user_id = users.id and course_id = $1 and removed_at is null
     where email = $2 and verified`,
    [courseId, email],
  );
  // An invitation adds or promotes; it never takes a role away by accident.
  if (user?.role && (user.role === role || user.role === 'instructor' || role === 'student')) {
    throw invalid(`That person is already in this course as ${ROLE_LABELS[user.role]}.`, 'email');
  }
  await tx.row(
    `insert into invitations (course_id, email, role) values ($1, $2, $3)
     on conflict (email, course_id) do update set role = excluded.role`,
    [courseId, email, role],
  );
  if (user) await acceptInvitations(tx, { user }, services);
}

async function mailInvitation({ db, mailer, settings }, { courseId, email, role }, inviter) {
  const { title } = await db.row('select title from courses where id = $1', [courseId]);
  await mailer.send({
    to: email,
    subject: `You are invited to ${title}`,
    text:
      `${inviter.displayName} invited you to "${title}" on Virtual Classroom. ` +
      `Your role: ${ROLE_LABELS[role]}.\n\n` +
      `Sign in with this e-mail address to open the course:\n${settings.publicUrl}/app/\n`,
  });
}

export const rosterRoutes = [
  route('GET /courses/:courseId/roster', {
    capability: 'readCourse',
    schema: aboutCourse(),
    async handler({ actor }, { db }) {
      const members = await db.rows(
        `select course_id, user_id, display_name, email, role, added_at, user_id = owner_id as owner
         from memberships join users on users.id = user_id join courses on courses.id = course_id
         where course_id = $1 and removed_at is null`,
        [actor.courseId],
      );
      members.sort(byRoleAndName);
      if (!isStaff(actor.role)) {
        return { members: members.map(({ email, ...member }) => member), invitations: [] };
      }
      const invitations = await db.rows(
        'select id, email, role from invitations where course_id = $1 order by email',
        [actor.courseId],
      );
      return { members, invitations };
    },
  }),

  route('POST /courses/:courseId/invitations', {
    capability: 'manageCourse',
    schema: aboutCourse(invitationSchema.fields),
    rate: RATES.invite,
    status: 201,
    async handler({ input, actor }, services) {
      refuseIfArchived(actor);
      await services.db.transaction((tx) => storeInvitation(tx, services, input));
      // The invitation holds without the mail, and the instructor is told to pass the word on.
      const mailed = await mailInvitation(services, input, actor).then(
        () => services.mailer.delivery === 'email',
        () => false,
      );
      return { mailed };
    },
  }),

  route('DELETE /courses/:courseId/invitations/:invitationId', {
    capability: 'manageCourse',
    schema: aboutCourse({ invitationId: id() }),
    handler: ({ input }, { db }) =>
      db.row('delete from invitations where course_id = $1 and id = $2', [
        input.courseId,
        input.invitationId,
      ]),
  }),

  route('PATCH /courses/:courseId/members/:userId', {
    capability: 'manageCourse',
    schema: aboutCourse({ userId: id(), ...roleSchema.fields }),
    handler: ({ input }, services) => changeMember(services, input),
  }),

  route('DELETE /courses/:courseId/members/:userId', {
    capability: 'manageCourse',
    schema: aboutCourse({ userId: id() }),
    handler: ({ input }, services) => changeMember(services, input, services.clock.now()),
  }),
];
