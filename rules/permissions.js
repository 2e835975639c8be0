export const ROLES = ['instructor', 'ta', 'student'];
export const ROLE_LABELS = { instructor: 'Instructor', ta: 'TA', student: 'Student' };

const STAFF = ['instructor', 'ta'];
const INSTRUCTORS = ['instructor'];

export const isStaff = (role) => STAFF.includes(role);

/**
 * What each capability asks of a person. All of them need a verified account, unless they are
 * open to `anyone` or to `guests`. `roles` are course roles; `when` is any further condition.
 */
export const CAPABILITIES = {
  signIn: { anyone: true },
  readAccount: { guests: true },
  useAccount: {},

  readCourse: { roles: ROLES },
  manageCourse: { roles: INSTRUCTORS },

  knock: { guests: true },
  watch: { guests: true, when: (standing) => standing.inClass },
  participate: { when: (standing) => standing.inClass },
  reviewClass: { guests: true, when: (standing) => standing.admitted || isStaff(standing.role) },
  runClass: { roles: STAFF },
  takePodium: { roles: INSTRUCTORS, when: (standing) => standing.inClass },

  editActivities: { roles: INSTRUCTORS },
  launchActivities: { roles: STAFF },
  submitWork: { roles: ['student'] },
  grade: { roles: STAFF, when: (standing) => standing.role === 'instructor' || standing.taGrading },
  readAllRecords: { roles: STAFF },
};

export const REFUSAL_MESSAGES = {
  unauthenticated: 'Sign in to continue.',
  removed: 'You have been removed from this course.',
  unverified: 'Verify to participate',
  forbidden: 'You do not have permission to do that.',
};

/**
 * Why `standing` lacks a capability, or null when it has it. A standing is null when signed out,
 * else `{ verified, role, removed, taGrading, admitted, inClass }`; `inClass` means admitted to a
 * session that is live.
 */
export function refusal(capability, standing) {
  const { anyone, guests, roles, when } = CAPABILITIES[capability];
  if (anyone) return null;
  if (!standing) return 'unauthenticated';
  if (standing.removed) return 'removed';
  if (!standing.verified && !guests) return 'unverified';
  if (roles && !roles.includes(standing.role)) return 'forbidden';
  if (when && !when(standing)) return 'forbidden';
  return null;
}

export const can = (capability, standing) => refusal(capability, standing) === null;

/** For a Course as the server lists it to one of its members, who is always verified. */
export const canInCourse = (capability, { role, taGrading }) =>
  can(capability, { verified: true, role, taGrading });
