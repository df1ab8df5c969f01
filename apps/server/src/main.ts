import { readSettings } from './settings';
import { startServer } from './start-server';

/** A refused connection to a name with several addresses has a code but no message. */
function reasonOf(error: unknown): string {
  const { message, code, cause } = error as NodeJS.ErrnoException;
  return [message || code, cause && reasonOf(cause)].filter(Boolean).join(': ');
}

try {
  const server = await startServer(readSettings(process.env));
  let closing: Promise<void> | undefined;
  // Ctrl-C can arrive twice, from the terminal and through npm.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (closing ??= server.close()));
  console.log(`Listening at ${server.url}`);
} catch (error) {
  console.error(`The server cannot start.\n${reasonOf(error)}`);
  process.exitCode = 1;
}
