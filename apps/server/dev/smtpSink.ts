import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Email } from '../src/adapters/email/emailSender.ts';

export interface SmtpSink {
  url: string;
  /** Oldest first. */
  emails: Email[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that stores every message instead of delivering it. */
export async function startSmtpSink(): Promise<SmtpSink> {
  const emails: Email[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        emails.push({ to, subject, text, html: html || '' });
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return { url: `smtp://127.0.0.1:${port}`, emails, stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
