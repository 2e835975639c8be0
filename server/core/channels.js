/** The names of the Socket.IO rooms. */
export const channels = {
  /** Every socket of one account, or of one sign-in, in or out of class. */
  user: (userId) => `user:${userId}`,
  token: (tokenHash) => `token:${tokenHash}`,

  /** Those outside a class: waiting, denied, or early. */
  lobby: (sessionId) => `${sessionId}:lobby`,
  /** Everyone inside a live class, whichever room they are in. */
  everyone: (sessionId) => `${sessionId}:everyone`,
  staff: (sessionId) => `${sessionId}:staff`,
  /** One breakout room, or the main room for a null `roomId`. */
  room: (sessionId, roomId) => `${sessionId}:room:${roomId ?? 'main'}`,
  /** One person's devices inside a live class. */
  seat: (sessionId, userId) => `${sessionId}:seat:${userId}`,
};
