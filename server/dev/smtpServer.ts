import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from '../src/http/getListeningPort.js';

export interface LocalSmtpServer {
  url: string;
  /** While false, the server refuses connections. */
  isAvailable: boolean;
  getLatestSignInCode(): string | undefined;
  stop(): void;
}

export async function startLocalSmtpServer(): Promise<LocalSmtpServer> {
  let latestMessage = '';
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(localServer.isAvailable ? null : new Error('service unavailable')),
    async onData(stream, _session, callback) {
      latestMessage = await text(stream);
      callback();
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const localServer: LocalSmtpServer = {
    url: `smtp://127.0.0.1:${getListeningPort(socketServer)}`,
    isAvailable: true,
    getLatestSignInCode: () => /^Subject: (\d{6})/m.exec(latestMessage)?.[1],
    stop: () => smtpServer.close(),
  };
  return localServer;
}
