import { REQUEST_TIMEOUT_MS } from '#rules/limits.js';

import { openMeetingPage } from '../../simulation/meetingPage.js';
import { mediaEvents } from '../conference/signalling.js';
import { events, routes } from '../features.js';

// Node refuses a longer address by itself, before the server's code sees it.
const URL_PART_LENGTH = 1200;

function inUrl(value) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  return encodeURIComponent(text.slice(0, URL_PART_LENGTH).toWellFormed());
}

export const pathOf = ({ path }, input) => path.replace(/:(\w+)/g, (_, name) => inUrl(input[name]));

export async function readAnswer(response) {
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

function overHttp(route, person, input) {
  const path = pathOf(route, input);
  if (route.method !== 'GET') return person.fetch(route.method, path, input).then(readAnswer);
  const query = Object.entries(input).map(([name, value]) => `${name}=${inUrl(value)}`);
  return person.fetch('GET', `${path}?${query.join('&')}`).then(readAnswer);
}

async function appSocket(person) {
  await person.connect();
  return person.socket;
}

const meetingPages = new WeakMap();

async function mediaSocket(person) {
  await person.connect();
  if (!meetingPages.get(person)?.socket.connected) {
    meetingPages.set(person, await openMeetingPage(person));
  }
  return meetingPages.get(person).socket;
}

/** A refusal of the socket itself stands as the answer to the event. */
const overSocket = (socketOf) => async (event, person, input) => {
  try {
    const socket = await socketOf(person);
    const ack = await socket.timeout(REQUEST_TIMEOUT_MS).emitWithAck(event.name, input);
    return { status: ack.status ?? 200, body: ack.result ?? { error: ack.error } };
  } catch (error) {
    if (!error.status) throw error;
    return { status: error.status, body: { error: { code: error.code, message: error.message } } };
  }
};

const sentBy = (transport) => (definition) => ({
  ...definition,
  send: (...request) => transport(definition, ...request),
});

/** All that the server registers. `send(person, input)` gives `{ status, body }`. */
export const OPERATIONS = [
  ...routes.map(sentBy(overHttp)),
  ...events.map(sentBy(overSocket(appSocket))),
  ...mediaEvents.map(sentBy(overSocket(mediaSocket))),
];
