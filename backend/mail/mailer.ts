import {createTransport} from 'nodemailer';
import type {MailContent} from './messages';

/** A request waits for its mail, and the app waits 15 seconds for the request. */
const SMTP_TIMEOUT_MS = 10_000;

/** The one interface through which codes are sent. */
export interface Mailer {
  sendMail(message: MailContent & {to: string}): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from},
  );
}
