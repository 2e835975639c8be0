import axios from 'axios';

import { serverOrigin } from '@/config/server';
import { refusedBy, timedOut, unreachable } from '@/services/failures';
import { noteServerTime } from '@/services/serverClock';
import { forgetSignIn, useAccount } from '@/stores/account';
import { REQUEST_TIMEOUT_MS } from '#rules/limits.js';

/** The one REST client. Calls resolve to the body, or reject with a failure from failures.js. */
export const api = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

api.interceptors.request.use((config) => {
  const { token } = useAccount.getState();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return Object.assign(config, { baseURL: serverOrigin(), token, sentAt: Date.now() });
});

function readAnswer({ headers, config, data }) {
  const serverTime = headers['x-server-time'];
  if (serverTime) noteServerTime(Number(serverTime), config.sentAt);
  // A captive portal or a web filter answers with a page of its own, and calls that a success.
  else if (typeof data === 'string') throw unreachable();
  return data;
}

function readFailure(error) {
  if (axios.isCancel(error)) throw error;
  if (error.code === 'ETIMEDOUT') throw timedOut();
  // An answer without our error body came from a proxy or a captive portal.
  const { status, data } = error.response ?? {};
  if (!data?.error?.code) throw unreachable();
  const tokenIsCurrent = error.config.token === useAccount.getState().token;
  if (data.error.code === 'unauthenticated' && tokenIsCurrent) forgetSignIn();
  throw refusedBy(status, data.error);
}

api.interceptors.response.use(readAnswer, readFailure);
