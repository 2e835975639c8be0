import * as yup from 'yup';

import { SOURCES, VIDEO_SOURCES } from './media.js';

const PROTOCOL = 'virtual-classroom/1';

const text = yup.string().required();
const number = yup.number().required();
const flag = yup.boolean().required();
const oneOf = (values) => text.oneOf(values);
const listOf = (item) => yup.array(item.required()).required();

/** One direction of the bridge. Its messages are JSON text: a `type`, and that type's fields. */
function direction(types) {
  const schemas = new Map(Object.entries(types).map(([type, shape]) => [type, yup.object(shape)]));
  return {
    write: (type, fields) => JSON.stringify({ ...fields, protocol: PROTOCOL, type }),
    /** The message, or null for anything that is not a well-formed one. */
    read(data) {
      try {
        const { protocol, ...message } = JSON.parse(data);
        schemas.get(message.type).validateSync(message, { strict: true });
        return protocol === PROTOCOL ? message : null;
      } catch {
        return null;
      }
    },
  };
}

/** From the app to the meeting page. */
export const toPage = direction({
  capture: {
    sources: listOf(oneOf(SOURCES)),
    chosen: yup
      .object({ mic: yup.string(), camera: yup.string(), speaker: yup.string() })
      .required(),
    metering: flag,
  },
  layout: {
    selfId: text,
    radius: number,
    tiles: listOf(
      yup.object({
        userId: text,
        source: oneOf(VIDEO_SOURCES),
        x: number,
        y: number,
        width: number,
        height: number,
      }),
    ),
  },
  connect: { sessionId: text, ticket: text },
  disconnect: {},
  resume: { count: number },
});

/** From the meeting page to the app. */
export const toApp = direction({
  ready: {},
  call: { state: oneOf(['joined', 'connecting', 'live', 'failed', 'dropped', 'replaced']) },
  capture: {
    source: oneOf(SOURCES),
    state: oneOf(['on', 'off', 'denied', 'allowed', 'absent', 'busy']),
  },
  devices: {
    devices: listOf(
      yup.object({ kind: oneOf(['mic', 'camera', 'speaker']), id: text, label: text }),
    ),
  },
  level: { level: number.min(0).max(1) },
  painting: { keys: listOf(text) },
  sound: { blocked: flag },
});
