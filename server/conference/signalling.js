import * as yup from 'yup';

import { aboutSession, id, wholeNumber } from '#rules/fields.js';
import {
  CAMERA_LAYERS,
  MEDIA_EVENTS,
  MEDIA_LIMITS,
  MEDIA_NAMESPACE,
  MEDIA_RATES,
  offersOnly,
  SOURCES,
  VIDEO_SOURCES,
} from '#rules/media.js';

import { forbidden, invalid } from '../core/errors.js';
import { createGate, event } from '../core/operations.js';
import { answerEvents, handshake } from '../core/sockets.js';
import { awaitSharingPage } from './screens.js';
import { redeemTicket } from './tickets.js';

const text = (maxLength) => yup.string().max(maxLength).required();
const oneOf = (values) => yup.string().oneOf(values).required();

/** A message from a meeting page, handled as `work(peer, input)`. */
const pageEvent = (name, { fields, capability = 'watch', rate }, work) =>
  event(name, {
    capability,
    rate,
    schema: aboutSession(fields),
    handler({ input, socket }) {
      const { peer } = socket.data;
      if (input.sessionId !== peer.classroom.id) throw forbidden('That is another class.');
      work(peer, input);
    },
  });

const tile = yup.object({
  userId: id(),
  source: oneOf(VIDEO_SOURCES),
  layer: wholeNumber('A layer', 0, CAMERA_LAYERS.length - 1).required(),
});

export const mediaEvents = [
  pageEvent(
    MEDIA_EVENTS.watch,
    { fields: { tiles: yup.array(tile.required()).max(MEDIA_LIMITS.videos).required() } },
    (peer, { tiles }) => peer.watch(tiles),
  ),

  pageEvent(
    MEDIA_EVENTS.publish,
    {
      capability: 'participate',
      rate: MEDIA_RATES.link,
      fields: { linkId: id(), source: oneOf(SOURCES), sdp: text(MEDIA_LIMITS.offerLength) },
    },
    (peer, offer) => {
      if (!offersOnly(offer.source, offer.sdp)) {
        throw invalid("An offer must hold one track, of its source's kind.", 'sdp');
      }
      peer.publish(offer);
    },
  ),

  pageEvent(
    MEDIA_EVENTS.answer,
    { fields: { linkId: id(), sdp: text(MEDIA_LIMITS.answerLength) } },
    (peer, answer) => peer.answer(answer),
  ),

  pageEvent(
    MEDIA_EVENTS.candidate,
    {
      fields: {
        linkId: id(),
        // Null says that there are no more.
        candidate: yup
          .object({ candidate: text(500), sdpMid: text(32) })
          .nullable()
          .default(null),
      },
    },
    (peer, { linkId, candidate }) => peer.links.get(linkId)?.trickle(candidate),
  ),

  pageEvent(
    MEDIA_EVENTS.close,
    { rate: MEDIA_RATES.link, fields: { linkId: id() } },
    // As a failure, so that a page whose links die at once gets a rest before the next offer.
    (peer, { linkId }) => peer.links.get(linkId)?.close({ failed: true }),
  ),
];

export function serveMeetingPages(services) {
  const { io, log, classrooms, media } = services;
  const perform = createGate(services);

  async function identify(socket) {
    const holder = await redeemTicket(services, socket.handshake.auth.ticket, socket.id);
    const { classroom, release } = await classrooms.hold(holder.sessionId);
    socket.once('disconnect', release);
    // A socket that drops during its handshake never connects, and so never disconnects.
    if (socket.conn.readyState === 'open') socket.conn.once('close', release);
    else release();
    return { ...holder, classroom };
  }

  io.of(MEDIA_NAMESPACE)
    .use(handshake(identify, log))
    .on('connection', (socket) => {
      socket.data.peer = media.welcome(socket, socket.data.classroom);
      answerEvents(socket, mediaEvents, perform, log);
      socket.on('disconnect', () => {
        if (!socket.data.peer.seat?.screenOn) return;
        awaitSharingPage(services, socket.data, socket.id).catch((error) =>
          log.warn(`A lost screen is left to staff to stop: ${error.message}`),
        );
      });
    });
}
