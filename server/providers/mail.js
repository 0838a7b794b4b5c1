import nodemailer from 'nodemailer';

const PATIENCE = 10_000;

/**
 * @param {string} url
 * @param {string} from
 * @returns {(mail: { to: string, subject: string, text: string }) => Promise<unknown>}
 */
export function smtpSender(url, from) {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });
  return ({ to, ...mail }) => transport.sendMail({ ...mail, from, to: { name: '', address: to } });
}
