import type { AppContext } from '../../context.js';
import { awaitWithTimeout } from './awaitWithTimeout.js';

/** Shutdown waits for background tasks, so a sender that never responds must not keep one running. */
const SEND_TIMEOUT_MS = 20_000;

/** Returns how many pushes the sender accepted. A failure or timeout is logged and never thrown. */
export async function sendPush(context: AppContext, tokens: string[], title: string, body: string): Promise<number> {
  if (!context.pushSender || tokens.length === 0) {
    return 0;
  }
  try {
    const results = await awaitWithTimeout(context.pushSender.send(tokens, title, body), SEND_TIMEOUT_MS);
    if (!results) {
      throw new Error(`PushSender.send did not settle within ${SEND_TIMEOUT_MS} ms`);
    }
    const acceptedCount = results.filter((result) => result.success).length;
    if (acceptedCount < tokens.length) {
      context.logger.warn({ tokenCount: tokens.length, acceptedCount }, 'PushSender refused tokens');
    }
    return acceptedCount;
  } catch (error) {
    context.logger.error({ err: error, tokenCount: tokens.length }, 'PushSender failed');
    return 0;
  }
}
