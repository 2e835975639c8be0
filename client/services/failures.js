/** A request that did not succeed. When `transient`, the same request may work later. */
class RequestFailure extends Error {
  constructor(status, { code, message, field }) {
    super(message);
    Object.assign(this, {
      status,
      code,
      field,
      transient: !status || status >= 500 || status === 429,
    });
  }
}

export const refusedBy = (status, error) => new RequestFailure(status, error);

export const unreachable = () =>
  new RequestFailure(null, {
    code: 'unreachable',
    message: 'Cannot reach the server. Check your connection.',
  });

export const timedOut = () =>
  new RequestFailure(null, { code: 'timeout', message: 'The server took too long to answer.' });
