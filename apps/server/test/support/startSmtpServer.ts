import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a loopback port. It keeps the last email of each recipient. */
export async function startSmtpServer() {
  const lastEmailByAddress = new Map<string, ParsedMail>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((email) => {
        for (const { address } of envelope.rcptTo) lastEmailByAddress.set(address, email);
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function getLastEmail(address: string) {
    const email = lastEmailByAddress.get(address);
    if (!email) throw new Error(`no email was sent to ${address}`);
    return email;
  }

  function getLastSignInCode(address: string) {
    const code = getLastEmail(address).text?.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`the last email to ${address} has no sign-in code`);
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    getLastEmail,
    getLastSignInCode,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
