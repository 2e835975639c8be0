import { SECOND } from '#rules/limits.js';

import { repeat } from '../core/repeat.js';
import { acknowledgeEvent, createReceiptWriter } from './acknowledge.js';
import { relayPushes, remindRecipients } from './delivery.js';
import { historyRoutes, mayOpenFile, readPushes } from './history.js';
import { createReceiptFeed } from './receiptFeed.js';
import { recipientHooks } from './recipients.js';
import { pushActivity, sendEvent } from './send.js';

const RECOVERY_MS = 10 * SECOND;

export default {
  routes: historyRoutes,
  events: [sendEvent, acknowledgeEvent],
  hooks: { ...recipientHooks, 'activity:launched': pushActivity },
  mayOpenFile,

  snapshot: async ({ actor }, { db }) => ({ pushes: await readPushes(db, actor) }),

  start(services) {
    const refreshReceipts = createReceiptFeed(services);
    relayPushes(services);
    services.writeReceipts = createReceiptWriter(services);
    /** Makes up from stored state for any announcement that this process never heard. */
    services.recoverPushes = async () => {
      for (const classroom of services.classrooms.all()) {
        await remindRecipients(services, classroom);
        refreshReceipts(classroom);
      }
    };
    return repeat(RECOVERY_MS, services.log, services.recoverPushes);
  },
};
