import { addSeconds } from 'date-fns';

import { createQueue } from '#rules/queue.js';

const RETRY_SECONDS = 5;

/** Sets, or moves, the one deadline of this kind for this subject. */
export const setDeadline = (tx, kind, subjectId, dueAt) =>
  tx.rows(
    `insert into deadlines (kind, subject_id, due_at) values ($1, $2, $3)
     on conflict (kind, subject_id) do update set due_at = excluded.due_at`,
    [kind, subjectId, dueAt],
  );

export const clearDeadline = (tx, kind, subjectId) =>
  tx.rows('delete from deadlines where kind = $1 and subject_id = $2', [kind, subjectId]);

/**
 * Returns a function that fires what is due. A deadline is deleted in its handler's transaction, so
 * it fires once however many servers poll.
 */
export function deadlineRunner(handlers, services) {
  const { db, clock, log } = services;
  const inTurn = createQueue();

  async function fire({ kind, subjectId }) {
    try {
      await db.transaction(async (tx) => {
        // The subject comes first, as it does for whoever moves or clears its deadline.
        const subject = (await handlers[kind].lock?.(tx, subjectId)) ?? { id: subjectId };
        const claimed = await tx.row(
          'delete from deadlines where kind = $1 and subject_id = $2 and due_at <= $3 returning kind',
          [kind, subjectId, clock.now()],
        );
        if (claimed) await handlers[kind].fire(tx, subject, services);
      });
    } catch (error) {
      log.error({ err: error, kind, subjectId }, 'A deadline failed and will be tried again');
      await db.rows(
        'update deadlines set due_at = greatest(due_at, $3) where kind = $1 and subject_id = $2',
        [kind, subjectId, addSeconds(clock.now(), RETRY_SECONDS)],
      );
    }
  }

  return () =>
    inTurn(async () => {
      const due = await db.rows(
        'select kind, subject_id from deadlines where due_at <= $1 order by due_at',
        [clock.now()],
      );
      for (const deadline of due) await fire(deadline);
    });
}
