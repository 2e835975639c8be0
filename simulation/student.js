import { setTimeout as sleep } from 'node:timers/promises';

import { ACTIVITY_EVENTS } from '#rules/activities.js';
import { BREAKOUT_EVENTS } from '#rules/breakouts.js';
import { CLASS_EVENTS } from '#rules/classroom.js';
import { SECOND } from '#rules/limits.js';
import { isStaff } from '#rules/permissions.js';
import { PUSH_EVENTS } from '#rules/pushes.js';

import { saveAnswers, startAttempt, submitAnswers } from './activities.js';
import { acknowledge } from './pushes.js';
import { upload } from './uploads.js';

const LINES = {
  main: [
    'Good morning!',
    'Could you go over that last part again?',
    'Will this be on the test?',
    'Which page are we on?',
    'That makes sense now, thanks.',
    'Are we working in groups today?',
    'Sorry, my connection is slow today.',
    'Can you give another example?',
  ],
  breakout: [
    'Who wants to take notes?',
    'Shall we start with the first question?',
    'I got a different answer. How did you get yours?',
    'I can present for us.',
    'There is a diagram of this in chapter 3.',
    'Agreed, next one.',
    'How long do we have left?',
    'Can someone explain the second part?',
  ],
  toStaff: ['Got it, thanks!', 'Okay!', 'Thanks, that helps.', 'Understood.', 'Will do.'],
  stuck: ['We are stuck on the second part. Could someone come over?'],
  calledOn: ['I have no microphone, so I will type: could you explain that last step again?'],
  written: ['I compared the two examples and looked for what they share.', 'I am not sure yet.'],
};

/** The chance of each thing at each turn. A student takes a turn about every 20 seconds. */
const HABITS = {
  main: { chat: 0.04, raiseHand: 0.015, lowerHand: 0.1, askHelp: 0 },
  breakout: { chat: 0.3, raiseHand: 0.02, lowerHand: 0.3, askHelp: 0.01 },
};
const REPLY_CHANCE = 0.15;

const anyOf = (items) => items[Math.floor(Math.random() * items.length)];

/** Staff may close a room or an activity, or the connection may drop, just as a student acts. */
const isOrdinary = ({ status, message }) =>
  [403, 404, 409].includes(status) || message === 'socket has been disconnected';

/** Makes a SimulatedPerson act as a student would, knowing only what the server tells students. */
export class SimulatedStudent {
  #seat = null;
  #stopping = new AbortController();
  #tasks = new Set();

  /**
   * `speed` divides every wait. `recall(question)` gives the indexes of the options that they have
   * learnt are right, if they have. Someone `outspoken` always answers staff, and asks for help in
   * every breakout room; someone `silent` never speaks up. `onProblem` hears of anything that should
   * not have failed.
   */
  constructor(person, { speed = 1, recall = () => undefined, outspoken, silent, onProblem }) {
    const skill = 0.55 + 0.4 * Math.random();
    Object.assign(this, { person, speed, recall, outspoken, silent, onProblem, skill });
  }

  /** Knocks at a class, and then takes part in it and in the course's later ones until `stop()`. */
  async attend(sessionId) {
    await this.person.connect();
    const reactions = {
      disconnect: () => this.#comeBack(),
      [CLASS_EVENTS.chat]: (message) => this.#reply(message),
      [CLASS_EVENTS.seatChanged]: (seat) => this.#takeSeat(seat),
      [CLASS_EVENTS.courseChanged]: ({ courseId }) => this.#findLiveClass(courseId),
      [PUSH_EVENTS.push]: (push) => acknowledge(this.person, [push]),
      [PUSH_EVENTS.reminder]: (push) => acknowledge(this.person, [push]),
      [ACTIVITY_EVENTS.launched]: (activity) => this.#workThrough(activity),
    };
    for (const [name, react] of Object.entries(reactions)) {
      this.person.socket.on(name, (payload) => this.#attempt(() => react(payload)));
    }
    await this.#enter(sessionId);
    if (!this.silent) this.#attempt(() => this.#takeTurns());
  }

  async stop() {
    this.#stopping.abort();
    await Promise.all(this.#tasks);
    this.person.drop();
  }

  async #attempt(action) {
    if (this.#stopping.signal.aborted) return;
    const task = action().catch((error) => {
      if (error.name !== 'AbortError' && !isOrdinary(error)) this.onProblem(error);
    });
    this.#tasks.add(task);
    await task;
    this.#tasks.delete(task);
  }

  #wait(leastSeconds, mostSeconds) {
    const seconds = leastSeconds + Math.random() * (mostSeconds - leastSeconds);
    return sleep((seconds * SECOND) / this.speed, null, { signal: this.#stopping.signal });
  }

  async #enter(sessionId) {
    this.#seat = null;
    const { me } = await this.person.enter(sessionId);
    this.#seat ??= me;
  }

  async #findLiveClass(courseId) {
    const sessions = await this.person.get(`/courses/${courseId}/sessions`);
    const live = sessions.findLast((session) => session.state === 'live');
    if (live && live.id !== this.person.sessionId) await this.#enter(live.id);
  }

  /** Connections time out while a laptop sleeps. */
  async #comeBack() {
    await this.#wait(1, 3);
    await this.#enter(this.person.sessionId);
  }

  async #takeSeat(seat) {
    const before = this.#seat;
    const isNew = (field) => seat[field] && seat[field] !== before?.[field];
    this.#seat = seat;
    if (isNew('calledOnAt')) {
      await this.#wait(2, 4);
      await this.person.say(anyOf(LINES.calledOn));
    } else if (isNew('roomId') && this.outspoken) {
      await this.#wait(5, 8);
      if (this.#seat?.roomId === seat.roomId) await this.#askForHelp();
    }
  }

  async #askForHelp() {
    await this.person.send(BREAKOUT_EVENTS.askHelp);
    await this.person.say(anyOf(LINES.stuck));
  }

  async #reply({ role }) {
    if (!isStaff(role) || this.silent) return;
    if (!this.outspoken && Math.random() > REPLY_CHANCE) return;
    await this.#wait(2, 7);
    await this.person.say(anyOf(LINES.toStaff));
  }

  async #takeTurns() {
    for (;;) {
      await this.#wait(2, 38);
      if (this.#seat?.status === 'admitted') await this.#attempt(() => this.#takeTurn(this.#seat));
    }
  }

  async #takeTurn({ roomId, handRaisedAt }) {
    const { person } = this;
    const place = roomId ? 'breakout' : 'main';
    const feelsLike = (habit) => Math.random() < HABITS[place][habit];
    if (feelsLike('chat')) await person.say(anyOf(LINES[place]));
    if (feelsLike(handRaisedAt ? 'lowerHand' : 'raiseHand')) {
      await person.send(CLASS_EVENTS.raiseHand, { raised: !handRaisedAt });
    }
    if (feelsLike('askHelp')) await this.#askForHelp();
  }

  async #workThrough(activity) {
    await this.#wait(1, 12);
    const { questions } = await startAttempt(this.person, activity);
    const answers = {};
    for (const question of questions) {
      await this.#wait(1, 8);
      answers[question.id] = await this.#answer(question);
      await saveAnswers(this.person, activity, answers);
    }
    await submitAnswers(this.person, activity, answers);
  }

  async #answer(question) {
    const { kind, options } = question;
    if (kind === 'text') return anyOf(LINES.written);
    if (kind === 'file') return upload(this.person, 'Simulated answer.txt', anyOf(LINES.written));
    const recalled = Math.random() < this.skill ? this.recall(question) : undefined;
    const picks = recalled ?? [anyOf([...options.keys()])];
    return kind === 'multi' ? picks : picks[0];
  }
}
