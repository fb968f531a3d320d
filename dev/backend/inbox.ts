import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer} from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  receivedAt: Date;
}

export interface Inbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  close: () => Promise<void>;
}

/** A loopback SMTP server that keeps every message in memory. */
export async function startInbox(): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of session.envelope.rcptTo)
          messages.push({to: address, subject, text, receivedAt: new Date()});
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
