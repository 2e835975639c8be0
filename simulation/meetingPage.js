import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { MEDIA_EVENTS, MEDIA_NAMESPACE, VIDEO_EVENTS } from '#rules/media.js';

import { SimulatedPerson } from './person.js';

const CODECS = { audio: 'opus/48000/2', video: 'VP8/90000' };

/** An offer that Janus will answer, with a track for each kind. No packets follow it. */
export const offerOf = (...kinds) =>
  [
    'v=0',
    'o=- 1 1 IN IP4 127.0.0.1',
    's=-',
    't=0 0',
    `a=group:BUNDLE ${[...kinds.keys()].join(' ')}`,
    ...kinds.flatMap((kind, mid) => [
      `m=${kind} 9 UDP/TLS/RTP/SAVPF ${96 + mid}`,
      'c=IN IP4 0.0.0.0',
      'a=ice-ufrag:page',
      `a=ice-pwd:${'p'.repeat(24)}`,
      'a=ice-options:trickle',
      `a=fingerprint:sha-256 ${Array(32).fill('AB').join(':')}`,
      'a=setup:actpass',
      `a=mid:${mid}`,
      'a=sendonly',
      'a=rtcp-mux',
      `a=rtpmap:${96 + mid} ${CODECS[kind]}`,
    ]),
    '',
  ].join('\r\n');

export const ticketFor = async (person, fields) =>
  (await person.send(VIDEO_EVENTS.ticket, { deviceId: randomUUID(), ...fields })).ticket;

/** A meeting page's signalling, without the browser. `send` is as for a person. */
class SimulatedPage extends SimulatedPerson {
  plans = [];
  /** The ids of the links that Janus has answered and the server has not closed. */
  openLinks = new Set();
  replaced = false;

  get plan() {
    return this.plans.at(-1);
  }

  /** Offers a source, and returns the link's id once Janus has answered. */
  publish(source, sdp = offerOf(source === 'mic' ? 'audio' : 'video'), linkId = randomUUID()) {
    return new Promise((resolve, reject) => {
      const ifMine = (settle) => (message) => message.linkId === linkId && settle();
      this.socket.on(
        MEDIA_EVENTS.description,
        ifMine(() => resolve(linkId)),
      );
      this.socket.on(
        MEDIA_EVENTS.closed,
        ifMine(() => reject(new Error('The link was closed.'))),
      );
      this.send(MEDIA_EVENTS.publish, { linkId, source, sdp }).catch(reject);
    });
  }
}

/** Joins the media of the class that this person has entered. */
export async function openMeetingPage(person, ticket) {
  const page = new SimulatedPage(person.origin, person);
  page.sessionId = person.sessionId;
  page.socket = io(person.origin + MEDIA_NAMESPACE, {
    auth: { ticket: ticket ?? (await ticketFor(person)) },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  })
    .on(MEDIA_EVENTS.plan, (plan) => page.plans.push(plan))
    .on(MEDIA_EVENTS.description, ({ linkId }) => page.openLinks.add(linkId))
    .on(MEDIA_EVENTS.closed, ({ linkId }) => page.openLinks.delete(linkId))
    .on(MEDIA_EVENTS.replaced, () => (page.replaced = true));
  await new Promise((resolve, reject) => {
    page.socket.once(MEDIA_EVENTS.plan, resolve).once('connect_error', reject);
  });
  return page;
}
