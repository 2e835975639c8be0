import { randomUUID } from 'node:crypto';

import { offerOf } from '../../simulation/meetingPage.js';

const SDP = offerOf('audio');

export function eventSamples(scene, person) {
  const { server, course, session, people, instructor, classmate, rooms, push } = scene;
  const userId = classmate.id;
  const roomId = rooms[1].id;
  const linkId = randomUUID();
  const aNewcomer = async () => {
    const newcomer = await server.school.guest('Nell');
    await newcomer.enter(session.id);
    return { userIds: [newcomer.id] };
  };
  const moveTo = (room) => instructor.send('breakout:move', { userIds: [person.id], roomId: room });
  const fromARoom = async () => {
    if (![people.ta, instructor].includes(person)) return {};
    await moveTo(roomId);
    return { undo: () => moveTo(null) };
  };

  return {
    // A second device comes and goes, so that the first keeps its place.
    'presence:join': () => {
      const sender = person.otherDevice();
      const undo = () => sender.send('presence:leave', { sessionId: session.id });
      return { pauseAtDoor: false, sender, undo };
    },
    'presence:leave': { sender: person.otherDevice() },
    'lobby:admit': aNewcomer,
    'lobby:deny': aNewcomer,
    'lobby:auto-admit': { on: false },
    'hand:raise': { raised: true },
    'hand:lower': { userIds: [userId] },
    'hand:call-on': { userId },
    'media:set': { micOn: true, cameraOn: true, screenOn: false },
    'media:moderate': { userId, mute: true, cameraLocked: true },
    'media:lock-mics': { locked: false },
    'chat:message': { clientId: randomUUID(), body: 'Hello' },

    'breakout:open': async () => ({
      sessionId: (await instructor.post(`/courses/${course.id}/sessions`, { durationMin: 30 })).id,
      method: 'manual',
      timerMin: 10,
      rooms: [{ name: 'Owls', memberIds: [userId] }, { name: 'Larks' }],
    }),
    'breakout:move': { userIds: [userId], roomId },
    'breakout:look-in': { roomId, undo: () => person.send('breakout:look-in', { roomId: null }) },
    'breakout:close': { undo: () => instructor.send('breakout:keep-open') },
    'breakout:add-time': { minutes: 5, undo: () => instructor.send('breakout:stop-timer') },
    'breakout:broadcast': { clientId: randomUUID(), roomIds: [roomId], body: 'Five minutes left' },
    'push:acknowledge': { pushIds: [push.id] },
    'help:ask': fromARoom,
    'help:withdraw': fromARoom,
    'help:take': async () => {
      await classmate.send('help:ask');
      return { roomId, undo: () => moveTo(null) };
    },
    'help:resolve': { roomId },

    'video:ticket': { deviceId: randomUUID(), takeOver: true },
    'video:fall-back': { apart: false },
    'media:watch': { tiles: [{ userId, source: 'camera', layer: 0 }] },
    'link:publish': async () => {
      const speakers = [people.visitor, people.student, people.ta, instructor];
      if (speakers.includes(person)) await person.send('media:set', { micOn: true });
      return { linkId, source: 'mic', sdp: SDP };
    },
    'link:answer': { linkId, sdp: SDP },
    'link:candidate': { linkId, candidate: { candidate: 'candidate:none', sdpMid: '0' } },
    'link:close': { linkId },
  };
}
