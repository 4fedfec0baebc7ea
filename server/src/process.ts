/** A failure that the operator can correct. It is printed as one message, without a stack trace. */
export class StartupError extends Error {}

export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => runEntryPoint(() => (stopPromise ??= stop())));
  }
}
