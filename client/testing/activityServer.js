import { api } from '@/services/api';
import { tidyAnswers } from '#rules/answers.js';
import { HOUR } from '#rules/limits.js';

const QUESTIONS = [
  { id: 'pick', kind: 'single', prompt: 'Which?', options: ['Nucleus', 'Membrane'], points: 1 },
  { id: 'text', kind: 'text', prompt: 'Why?', options: [], points: 1 },
  { id: 'file', kind: 'file', prompt: 'Draw it.', options: [], points: 1 },
];

/**
 * Stands in for the server's side of one ten-minute quiz, with a clock three hours behind the
 * device's. `requests` lists what got through. `faults` maps a route to an error body's `code` and
 * `status`, or to 'no reply' for a request that arrives and whose answer is lost.
 */
export function standInForQuiz() {
  const now = () => Date.now() - 3 * HOUR;
  const quiz = {
    id: 'quiz',
    type: 'quiz',
    title: 'Cells',
    state: 'launched',
    launchedAt: new Date(now()),
    timeLimitMin: 10,
    questionCount: 3,
    totalPoints: 3,
  };
  const submissions = {};
  const server = { online: true, requests: [], faults: {}, now };

  function store(token, changes) {
    const before = submissions[token];
    return (submissions[token] = { ...before, ...changes, revision: (before?.revision ?? -1) + 1 });
  }
  const merged = (token, changes) => tidyAnswers({ ...submissions[token].answers, ...changes });
  const view = (submission = null) => ({ ...quiz, submission, questions: submission && QUESTIONS });
  const routes = {
    'get quiz': (token) => view(submissions[token]),
    'post attempt': (token) =>
      view(store(token, { state: 'in_progress', answers: {}, startedAt: new Date(now()) })),
    'patch attempt': (token, { answers }) => store(token, { answers: merged(token, answers) }),
    'post submissions': (token, { answers, submittedAt }) =>
      store(token, { answers: merged(token, answers), submittedAt, state: 'submitted' }),
    'post uploads': () => ({ fileUrl: '/uploads/1', name: 'cell.png', size: 7 }),
  };

  api.defaults.adapter = async (config) => {
    const fail = (response) => Object.assign(new Error('The request failed'), { config, response });
    if (!server.online) throw fail();
    const route = `${config.method} ${config.url.split('/').at(-1)}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    server.requests.push({ route, token: config.token, body });

    const fault = server.faults[route];
    if (fault?.status) throw fail({ status: fault.status, data: { error: fault } });
    const data = JSON.stringify(routes[route](config.token, body));
    if (fault) throw fail();
    return { config, status: 200, headers: { 'x-server-time': String(now()) }, data };
  };
  return server;
}
