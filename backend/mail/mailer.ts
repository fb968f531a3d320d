import {createTransport} from 'nodemailer';

export interface Mailer {
  sendMail(message: {to: string; subject: string; text: string}): Promise<unknown>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(smtpUrl, {from});
}
