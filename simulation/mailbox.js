import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox() {
  const inboxes = new Map();
  const listeners = [];
  const messagesFor = (email) => inboxes.get(email.trim().toLowerCase()) ?? [];

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onData(stream, { envelope }, accept) {
      simpleParser(stream).then((message) => {
        for (const { address } of envelope.rcptTo) {
          inboxes.set(address, [...messagesFor(address), message]);
        }
        listeners.forEach((listener) => listener(message));
        accept();
      }, accept);
    },
  });
  // A server that is killed resets its pooled connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    messagesFor,
    onMessage: (listener) => listeners.push(listener),
    /** The latest sign-in code. It is here by the time POST /auth/code has answered. */
    readCode: (email) =>
      messagesFor(email)
        .map((message) => message.text.match(/sign-in code is (\d+)/)?.[1])
        .findLast(Boolean),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
