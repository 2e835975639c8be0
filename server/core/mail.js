import nodemailer from 'nodemailer';

import { SECOND } from '#rules/limits.js';

import { unavailable } from './errors.js';

/** Sends plain-text mail. A local trial without SMTP prints it in the terminal instead. */
export function createMailer({ smtpUrl, mailFrom }, log) {
  if (!smtpUrl) {
    return {
      delivery: 'terminal',
      send: async ({ to, subject }) => void process.stdout.write(`\nFor ${to}: ${subject}\n`),
      close() {},
    };
  }

  const transport = nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
  });
  return {
    delivery: 'email',
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // A mail server's reply can quote the message, and so a sign-in code.
        const { code, responseCode, command } = error;
        log.error({ code, responseCode, command }, 'An e-mail could not be sent');
        throw unavailable('The e-mail could not be sent. Check the address, or try again shortly.');
      }
    },
    close: () => transport.close(),
  };
}
