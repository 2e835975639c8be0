import { REFUSAL_MESSAGES } from '#rules/permissions.js';

/** An answer of "no" that is safe to show to the person who asked. */
export class Refusal extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, { status, code, field });
  }
}

export const invalid = (message, field) => new Refusal(400, 'invalid', message, field);
export const notFound = (message, field) => new Refusal(404, 'not_found', message, field);
export const conflict = (message) => new Refusal(409, 'conflict', message);
export const tooLarge = (message) => new Refusal(413, 'too_large', message);
export const tooFast = (message) => new Refusal(429, 'rate_limited', message);
export const unavailable = (message) => new Refusal(503, 'unavailable', message);

/** `reason` is one that `refusal()` gives. */
export const notAllowed = (reason, message = REFUSAL_MESSAGES[reason]) =>
  new Refusal(reason === 'unauthenticated' ? 401 : 403, reason, message);
export const forbidden = (message) => notAllowed('forbidden', message);

/** What to tell the caller about an error. Faults are logged and their detail is kept back. */
export function explain(error, log) {
  if (error instanceof Refusal) {
    const { status, code, message, field } = error;
    return { status, error: { code, message, field } };
  }
  log.error({ err: error }, 'A request failed');
  return { status: 500, error: { code: 'internal', message: 'Something went wrong. Try again.' } };
}
