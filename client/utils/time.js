import { serverNow } from '@/services/serverClock';

export function nextFullHour() {
  const moment = new Date(serverNow());
  moment.setMinutes(60, 0, 0);
  return moment;
}
