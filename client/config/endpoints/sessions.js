export const SESSIONS = {
  one: (sessionId) => `/sessions/${sessionId}`,
  start: (sessionId) => `/sessions/${sessionId}/start`,
  end: (sessionId) => `/sessions/${sessionId}/end`,
  classroom: (sessionId) => `/sessions/${sessionId}/classroom`,
  chat: (sessionId) => `/sessions/${sessionId}/chat`,
};
