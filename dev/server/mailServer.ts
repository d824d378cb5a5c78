import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = { recipient: string; body: string };

type MailServer = { port: number; stop: () => Promise<void> };

const HEADER_TERMINATOR = '\r\n\r\n';

/** Starts an SMTP server on a free loopback port. It passes each mail to `onMail` and relays none. */
export async function startMailServer(
  onMail: (mail: ReceivedMail) => void | Promise<void>,
): Promise<MailServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipient = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      text(stream)
        .then(message => onMail({ recipient, body: extractBody(message) }))
        .then(() => callback(), callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}

function extractBody(message: string): string {
  const bodyOffset = message.indexOf(HEADER_TERMINATOR) + HEADER_TERMINATOR.length;
  return message.slice(bodyOffset).replaceAll('\r\n', '\n').trim();
}
