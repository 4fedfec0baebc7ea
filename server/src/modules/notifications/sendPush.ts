import type { AppContext } from '../../context.js';

/** Returns how many pushes the sender accepted. A failure is logged and never thrown. */
export async function sendPush(context: AppContext, tokens: string[], title: string, body: string): Promise<number> {
  if (!context.pushSender || tokens.length === 0) {
    return 0;
  }
  try {
    const results = await context.pushSender.send(tokens, title, body);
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
