export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  jsonBytes: 1024 * 1024,
  socketMessageBytes: 1024 * 1024,
  fileBytes: 25 * 1024 * 1024,
  displayNameLength: 60,
  courseTitleLength: 120,
  termLength: 60,
  linkLength: 2000,
  sessionMinutes: 12 * 60,
  chatLength: 2000,
  chatPage: 100,
  peoplePerRequest: 2000,
  waitingNonMembers: 500,
  stripSeats: 6,
  minRooms: 2,
  maxRooms: 50,
};

export const SIGN_IN = {
  codeDigits: 6,
  longCodeDigits: 16,
  codeLifetimeMs: 10 * MINUTE,
  triesPerCode: 5,
  liveCodesPerAddress: 8,
  dailyCodesPerAddress: 12,
  tokenLifetimeMs: 90 * DAY,
};

/** At most `points` requests in `seconds`: per account, or per address when signed out. */
export const RATES = {
  anyRequest: { points: 400, seconds: 10 },
  // A whole school can sit behind one address.
  signIn: { points: 10000, seconds: 600 },
  joinCourse: { points: 30, seconds: 600 },
  createCourse: { points: 100, seconds: 3600 },
  invite: { points: 300, seconds: 3600 },
  knock: { points: 30, seconds: 30 },
  chat: { points: 20, seconds: 10 },
  hand: { points: 20, seconds: 30 },
};

export const REQUEST_TIMEOUT_MS = 15 * SECOND;

/** How long someone who dropped is treated as still there: podium, attendance, ending a class. */
export const RECONNECT_GRACE_MS = 60 * SECOND;
