import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { CLASS_EVENTS } from '#rules/classroom.js';
import { REQUEST_TIMEOUT_MS } from '#rules/limits.js';

const refused = (what, status, error) =>
  Object.assign(new Error(error.message), { what, status, code: error.code, field: error.field });

/**
 * One person on one device, using the real REST routes and socket events. A refusal rejects with
 * the server's `message`, `status` and `code`.
 */
export class SimulatedPerson {
  socket = null;
  sessionId = null;

  /** Without `signedIn`, the answer of a sign-in route, they are signed out. */
  constructor(origin, signedIn = {}) {
    this.origin = origin;
    this.token = signedIn.token;
    this.user = signedIn.user;
  }

  /** Signs in by e-mail. `readCode(email)` fetches the code from wherever mail arrives. */
  static async verified(origin, { email, displayName }, readCode) {
    const person = new SimulatedPerson(origin);
    await person.verify(email, readCode);
    if (displayName) person.user = await person.request('PATCH', '/me', { displayName });
    return person;
  }

  static async guest(origin, details) {
    const signedIn = await new SimulatedPerson(origin).post('/auth/guest', details);
    return new SimulatedPerson(origin, signedIn);
  }

  get id() {
    return this.user.id;
  }

  /** The same account on another device, or through another server. */
  otherDevice(origin = this.origin) {
    return new SimulatedPerson(origin, this);
  }

  async verify(email, readCode) {
    await this.post('/auth/code', { email });
    Object.assign(this, await this.post('/auth/verify', { email, code: await readCode(email) }));
  }

  /** The raw response. `body` is sent as JSON, unless it is FormData. */
  fetch(method, path, body) {
    const json = body !== undefined && !(body instanceof FormData);
    return fetch(this.origin + path, {
      method,
      headers: {
        // As browsers ask.
        'accept-encoding': 'gzip, deflate, br',
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(body) : body,
    });
  }

  async request(method, path, body) {
    const response = await this.fetch(method, path, body);
    const answer = await response.json();
    if (!response.ok) throw refused(`${method} ${path}`, response.status, answer.error);
    return answer;
  }

  get(path) {
    return this.request('GET', path);
  }

  post(path, body = {}) {
    return this.request('POST', path, body);
  }

  async connect() {
    if (this.socket?.connected) return;
    this.socket ??= io(this.origin, {
      auth: (give) => give({ token: this.token }),
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
      reconnection: false,
    });
    await new Promise((resolve, reject) => {
      this.socket.once('connect', resolve).once('connect_error', (error) => {
        reject(error.data ? refused('connect', error.data.status, error.data.error) : error);
      });
      this.socket.connect();
    });
  }

  /** Sends a socket event about the class last entered, and returns its result. */
  async send(name, fields = {}) {
    const { result, status, error } = await this.socket
      .timeout(REQUEST_TIMEOUT_MS)
      .emitWithAck(name, { sessionId: this.sessionId, ...fields });
    if (error) throw refused(name, status, error);
    return result;
  }

  /** Knocks at a class as the app does, and returns what the app would then fetch. */
  async enter(sessionId = this.sessionId) {
    this.sessionId = sessionId;
    await this.connect();
    await this.send(CLASS_EVENTS.join);
    return this.snapshot();
  }

  snapshot() {
    return this.get(`/sessions/${this.sessionId}/classroom`);
  }

  say(body) {
    return this.send(CLASS_EVENTS.chat, { clientId: randomUUID(), body });
  }

  /** Drops the connection without saying goodbye to the class. Listeners stay for `enter()`. */
  drop() {
    this.socket?.disconnect();
  }
}
