import { systemClock } from './adapters/clock.js';
import { createSmtpEmailSender } from './adapters/emailSender.js';
import { createApp } from './app.js';
import { readServerConfiguration, readSmtpConfiguration } from './configuration.js';
import { createContext } from './context.js';
import { createBufferedDestination, createLogger } from './logger.js';
import { runEntryPoint, stopOnSignal } from './process.js';
import { startServer } from './server.js';

runEntryPoint(async () => {
  const context = createContext({
    configuration: readServerConfiguration(process.env),
    clock: systemClock,
    logger: createLogger('info', createBufferedDestination()),
    emailSender: createSmtpEmailSender(readSmtpConfiguration(process.env)),
    pushSender: null,
  });
  const server = await startServer(context, createApp(context));
  stopOnSignal(server.stop);
});
