import { useRoomActivity } from '@/stores/activities';
import { shareDone } from '#rules/progress.js';

/** `{ activity, counts, share }` of what a room is working on, or null. Saved answers add to `share`. */
export function useRoomWork(roomId) {
  const activity = useRoomActivity(roomId);
  if (!activity) return null;
  const counts = activity.rooms.find((room) => room.roomId === roomId);
  return { activity, counts, share: shareDone(counts, activity.questionCount) };
}
