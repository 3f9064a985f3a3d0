import { callbackify, promisify } from 'node:util';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Starts an SMTP server on loopback that delivers nothing. Port 0 selects a free port.
 * Returns { smtpUrl, messages, close }; messages holds { to, subject, text, code, receivedAt }, newest first.
 */
export async function startSmtpInbox({ port = 0, onMessage } = {}) {
  const messages = [];

  async function receiveMessage(stream) {
    const { to, subject, text } = await simpleParser(stream);
    const message = {
      to: to.text,
      subject,
      text,
      code: subject.match(/\d+/)?.[0],
      receivedAt: new Date().toISOString(),
    };
    messages.unshift(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receiveMessage),
  });
  await new Promise((resolve, reject) => {
    smtpServer.on('error', reject);
    smtpServer.listen(port, LOOPBACK_ADDRESS, resolve);
  });
  // The inbox must not keep a process alive whose start-up has failed.
  smtpServer.server.unref();

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtpServer.server.address().port}`,
    messages,
    close: promisify(smtpServer.close.bind(smtpServer)),
  };
}
