import { Router } from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnPort } from './listenOnPort';

export interface CaughtMail {
  to: string[];
  subject: string;
  text: string;
  links: string[];
}

interface MailCatcher {
  smtpPort: number;
  router: Router;
  close: () => void;
}

/** Accepts SMTP on a free loopback port, and lists what it received. */
export async function startMailCatcher(): Promise<MailCatcher> {
  let messages: CaughtMail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address);
        messages.push({ to, subject, text, links: text.match(/https?:\/\/\S+/g) ?? [] });
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP error: ${error.message}`));
  const smtpPort = await listenOnPort(smtpServer.server, { host: '127.0.0.1', port: 0 });

  const router = Router();
  router.get('/control/mail', (_request, response) => {
    response.json(messages);
  });
  router.delete('/control/mail', (_request, response) => {
    messages = [];
    response.sendStatus(204);
  });
  return { smtpPort, router, close: () => smtpServer.close() };
}
