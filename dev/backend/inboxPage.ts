import express from 'express';
import {type RunningServer, startServer} from '../../backend/http/server';
import type {Inbox} from './inbox';

/** Shows the inbox as plain text, newest first. The page reloads itself. */
export function startInboxPage(inbox: Inbox, port: number): Promise<RunningServer> {
  const app = express().get('/', (_request, response) => {
    const texts = inbox.messages.map(
      ({to, subject, text, receivedAt}) =>
        `To: ${to}\nDate: ${receivedAt.toISOString()}\nSubject: ${subject}\n\n${text}`,
    );
    response
      .type('text')
      .set('Refresh', '5')
      .send(texts.reverse().join(`\n${'-'.repeat(60)}\n`) || 'No mail yet.');
  });
  return startServer(app, '127.0.0.1', port);
}
