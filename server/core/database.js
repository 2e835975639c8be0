import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';
import pg from 'pg';

import { unavailable } from './errors.js';

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;
// Connection exceptions, lack of resources and shutdowns.
const OUTAGE_CLASSES = /^(08|53|57P)/;

// Counts, sums and points fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

// Each SQL text is prepared once per connection, so texts must be constants.
const statements = new Map();

async function reach(attempt) {
  try {
    return await attempt();
  } catch (error) {
    if (error instanceof pg.DatabaseError && !OUTAGE_CLASSES.test(error.code)) throw error;
    const outage = unavailable('The database is unavailable. Try again in a moment.');
    throw Object.assign(outage, { cause: error });
  }
}

function querier(connection) {
  async function rows(text, values = []) {
    if (!statements.has(text)) statements.set(text, { name: `s${statements.size}` });
    const statement = statements.get(text);
    const result = await reach(() =>
      connection.query({ name: statement.name, text, values, rowMode: 'array' }),
    );
    const keys = (statement.keys ??= result.fields.map((field) => camelCase(field.name)));
    return result.rows.map((cells) => {
      const row = {};
      for (let index = 0; index < keys.length; index++) row[keys[index]] = cells[index];
      return row;
    });
  }
  return { rows, row: async (text, values) => (await rows(text, values))[0] };
}

/** `rows(sql, values)`, `row(sql, values)` and `transaction(work)`, with camelCase columns. */
export function openDatabase(connectionString, log) {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 10_000,
    // A connection that died without a word must not hold up those waiting their turn.
    query_timeout: 30_000,
  });
  const noteLoss = (error) => log.warn(`A database connection was lost: ${error.message}`);
  pool.on('error', noteLoss);

  async function attempt(work) {
    const client = await reach(() => pool.connect());
    const announcements = [];
    const tx = { ...querier(client), afterCommit: (announce) => announcements.push(announce) };
    client.on('error', noteLoss);
    let broken = false;
    try {
      await reach(() => client.query('begin'));
      const result = await work(tx);
      await reach(() => client.query('commit'));
      return { result, announcements };
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
      client.off('error', noteLoss);
    }
  }

  /**
   * Runs `work(tx)`, again after a deadlock, so anything but SQL goes in `tx.afterCommit(fn)`.
   * Those run in order before this resolves; their failure does not undo a stored change.
   */
  async function transaction(work, triesLeft = DEADLOCK_TRIES) {
    let outcome;
    try {
      outcome = await attempt(work);
    } catch (error) {
      if (error.code === DEADLOCK && triesLeft > 1) return transaction(work, triesLeft - 1);
      throw error;
    }
    for (const announce of outcome.announcements) {
      try {
        await announce();
      } catch (error) {
        log.error({ err: error }, 'A stored change could not be announced');
      }
    }
    return outcome.result;
  }

  return { ...querier(pool), transaction, pool };
}

export const migrate = (databaseUrl, log) =>
  runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    // Servers that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
