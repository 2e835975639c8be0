export const BREAKOUTS = {
  rooms: (sessionId) => `/sessions/${sessionId}/breakouts`,
  options: (sessionId) => `/sessions/${sessionId}/breakouts/options`,
};
