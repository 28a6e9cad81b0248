import {CODE_DIGITS} from '@skyperch/domain/accounts/signIn';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerDataStream, type SMTPServerSession} from 'smtp-server';

const CODE = new RegExp(`\\b\\d{${CODE_DIGITS}}\\b`);

export interface MailCatcher {
  url: string;
  newestCode: (email: string) => string | undefined;
  stop: () => Promise<void>;
}

/** An SMTP server on loopback that delivers nothing, and keeps the newest sign-in code for each address. */
export async function startMailCatcher(onCode?: (email: string, code: string) => void): Promise<MailCatcher> {
  const codes = new Map<string, string>();

  async function receive(stream: SMTPServerDataStream, {envelope}: SMTPServerSession): Promise<void> {
    const {text} = await PostalMime.parse(await buffer(stream));
    const code = text?.match(CODE)?.[0];
    if (!code) throw new Error('This mail holds no sign-in code.');
    for (const {address} of envelope.rcptTo) {
      codes.set(address, code);
      onCode?.(address, code);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => void receive(stream, session).then(() => done(), done),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, newestCode: email => codes.get(email), stop: () => new Promise(resolve => smtp.close(resolve))};
}
