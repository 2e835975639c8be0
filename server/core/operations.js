import { RateLimiterMemory } from 'rate-limiter-flexible';
import { isSchema, ValidationError } from 'yup';

import { id } from '#rules/fields.js';
import { RATES } from '#rules/limits.js';
import { CAPABILITIES, refusal } from '#rules/permissions.js';

import { SCOPES } from './actor.js';
import { invalid, notAllowed, notFound, tooFast } from './errors.js';

function operation(name, definition) {
  if (!(definition.capability in CAPABILITIES)) throw new Error(`${name} needs a capability.`);
  if (!isSchema(definition.schema)) throw new Error(`${name} needs a schema.`);
  return { name, ...definition };
}

/**
 * Declares a REST route, such as `route('GET /courses/:courseId', {...})`, with its `capability`,
 * `schema`, `handler({ input, actor, tokenHash, req, res }, services)` and optionally `rate` and
 * `status`. The path's first id picks the course that the capability is checked in. The input is
 * the query or body plus the path's ids. What the handler returns is sent as JSON.
 */
export function route(name, definition) {
  const [method, path] = name.split(' ');
  const firstId = path.match(/:(\w+)/)?.[1];
  const scope = firstId in SCOPES ? firstId : undefined;
  return operation(name, { method, path, scope, status: 200, ...definition });
}

/** Declares a socket event about one session. Its handler gets `{ input, actor, socket }`. */
export const event = (name, definition) => operation(name, { scope: 'sessionId', ...definition });

/** `input` as `schema` cleans it, or a refusal that names the first thing wrong with it. */
export function parse(schema, input) {
  try {
    return schema.validateSync(input, { stripUnknown: true, disableStackTrace: true });
  } catch (error) {
    // Casting can also throw, on objects that shadow their own methods.
    throw ValidationError.isError(error)
      ? invalid(error.message, error.path)
      : invalid('The request has fields of the wrong type.');
  }
}

const SUBJECT_IDS = new Map(Object.keys(SCOPES).map((scope) => [scope, id().label(scope)]));

/** Returns `perform(operation, request)`: the checks that every message passes, then its handler. */
export function createGate(services) {
  const limiters = new Map();

  async function spend(rate, key) {
    if (!limiters.has(rate)) {
      limiters.set(rate, new RateLimiterMemory({ points: rate.points, duration: rate.seconds }));
    }
    try {
      await limiters.get(rate).consume(key);
    } catch ({ msBeforeNext }) {
      throw tooFast(`That is too many at once. Try again in ${Math.ceil(msBeforeNext / 1000)} s.`);
    }
  }

  async function authorise({ capability, scope }, tokenHash, raw) {
    const subjectId = scope && parse(SUBJECT_IDS.get(scope), raw[scope]);
    const actor = tokenHash && (await services.findActor(tokenHash, scope, subjectId));
    if (actor && scope && !actor.courseId) {
      throw notFound(`That ${SCOPES[scope].noun} does not exist.`);
    }
    const reason = refusal(capability, actor);
    if (reason) throw notAllowed(reason);
    return actor;
  }

  return async function perform(
    definition,
    { raw, address, inTurn = (task) => task(), ...request },
  ) {
    const { tokenHash } = request;
    if (tokenHash) await spend(RATES.anyRequest, tokenHash);
    return inTurn(async () => {
      const actor = await authorise(definition, tokenHash, raw);
      if (definition.rate) {
        const openToAnyone = CAPABILITIES[definition.capability].anyone;
        await spend(definition.rate, openToAnyone ? address : actor.userId);
      }
      const input = parse(definition.schema, raw);
      return definition.handler({ ...request, input, actor }, services);
    });
  };
}
