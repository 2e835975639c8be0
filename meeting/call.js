import { MEDIA_EVENTS, MEDIA_LIMITS } from '#rules/media.js';

import { tellApp } from './bridge.js';
import { ReceivingLink, SendingLink } from './links.js';
import { openSocket } from './socket.js';

// With nothing to send, a call counts as working if no offer has come in this time.
const OFFER_WAIT_MS = 1000;

/**
 * Joins a class's media with a ticket, until `hangUp()` or a drop. It sends those of the captured
 * tracks that the server's plan allows, and hands what it receives to `onTracks`.
 */
export function startCall({ sessionId, ticket }, onTracks) {
  const socket = openSocket(ticket);
  const links = new Map();
  let plan = null;
  let wish = { tracks: {}, tiles: [] };
  let watched = '[]';
  let state = null;
  let timer = setTimeout(() => report('failed'), MEDIA_LIMITS.connectMs);

  function report(next) {
    clearTimeout(timer);
    if (next !== state) tellApp('call', { state: (state = next) });
  }

  function reportIfLive() {
    if (state !== 'connecting') return;
    clearTimeout(timer);
    if (links.size === 0) timer = setTimeout(() => report('live'), OFFER_WAIT_MS);
    else if ([...links.values()].every((link) => link.wasUp)) report('live');
  }

  async function send(name, fields) {
    const { error } = await socket.emitWithAck(name, { sessionId, ...fields });
    if (error) throw Object.assign(new Error(error.message), error);
  }

  function drop(link) {
    links.delete(link.id);
    link.close();
  }

  function end(link) {
    drop(link);
    link.send(MEDIA_EVENTS.close).catch(() => {});
  }

  /** A link that had worked is opened again. One that never did means that video is out of reach. */
  function onLost(link, error) {
    end(link);
    // The source was switched off while its offer was on the way, and a new plan follows.
    if (error?.code === 'forbidden') return;
    if (!link.wasUp) report('failed');
    reconcile();
  }

  const call = { send, iceServers: () => plan.iceServers, onUp: reportIfLive, onLost };
  const add = (link) => links.set(link.id, link);

  function reconcile() {
    if (!plan || socket.disconnected) return;
    const unsent = new Set(plan.available ? plan.sources : []);
    for (const link of links.values()) {
      if (!link.source) continue;
      const isWanted = link.track === wish.tracks[link.source] && unsent.delete(link.source);
      if (!isWanted) end(link);
    }
    for (const source of state === 'failed' ? [] : unsent) {
      if (wish.tracks[source]) add(new SendingLink(call, source, wish.tracks[source], plan.layers));
    }
    if (watched !== JSON.stringify(wish.tiles)) {
      watched = JSON.stringify(wish.tiles);
      send(MEDIA_EVENTS.watch, { tiles: wish.tiles }).catch(() => socket.disconnect());
    }
    reportIfLive();
  }

  function hangUp() {
    clearTimeout(timer);
    socket.off().disconnect();
    links.forEach(drop);
  }

  const endAs = (last) => () => {
    hangUp();
    report(last);
  };

  socket
    .on(MEDIA_EVENTS.plan, (next) => {
      if (!plan) report('joined');
      const isFreshStart = next.available !== plan?.available || next.onBackup !== plan?.onBackup;
      if (isFreshStart) report(next.available ? 'connecting' : 'failed');
      plan = next;
      reconcile();
    })
    .on(MEDIA_EVENTS.description, (description) => {
      const { linkId, first } = description;
      if (first) add(new ReceivingLink(call, linkId, onTracks));
      links.get(linkId)?.accept(description);
      reportIfLive();
    })
    .on(MEDIA_EVENTS.closed, ({ linkId, failed }) => {
      const link = links.get(linkId);
      if (!link) return;
      drop(link);
      if (failed && !link.wasUp) report('failed');
      reconcile();
    })
    .on(MEDIA_EVENTS.replaced, endAs('replaced'))
    .on('connect_error', endAs('failed'))
    .on('disconnect', endAs('dropped'));

  return {
    /** Takes the captured `tracks`, by source, and the `tiles` to receive video for. */
    want(next) {
      wish = next;
      reconcile();
    },
    hangUp,
  };
}
