import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Has a screen reader say `text`, which is not shown, each time that it changes. */
export function Announcement({ text }) {
  useAnnouncement(text);
  return null;
}
