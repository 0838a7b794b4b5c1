import { unescape } from 'node:querystring';
import nodemailer from 'nodemailer';
import { email } from '#core/account.js';

/** @typedef {{ SMTP_URL?: string, MAIL_FROM?: string }} MailSettings */

const PATIENCE = 10_000;

/** Only a relay that rewrites senders delivers from this address. */
const LAST_RESORT = 'no-reply@localhost';

/**
 * A mail server that signs its user in by address also lets them send from it.
 * @param {MailSettings} settings
 */
export function senderOf({ SMTP_URL, MAIL_FROM }) {
  const user = SMTP_URL && unescape(new URL(SMTP_URL).username);
  return MAIL_FROM ?? email.safeParse(user).data;
}

/**
 * @param {MailSettings} settings
 * @returns {((mail: { to: string, subject: string, text: string }) => Promise<unknown>) | null} Null
 *   with no mail server.
 */
export function mailerOf(settings) {
  if (!settings.SMTP_URL) return null;
  const from = senderOf(settings) ?? LAST_RESORT;
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from, to: { name: '', address: to } });
}
