export const PUSHES = {
  uploads: '/uploads',
  inRoom: (sessionId, roomId) => `/sessions/${sessionId}/pushes?roomId=${roomId}`,
  receipts: (sessionId, pushId) => `/sessions/${sessionId}/pushes/${pushId}/receipts`,
};
