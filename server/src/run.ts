import type { EngineSources } from './engines/types';
import { traceOf } from './log';
import { startServer } from './server';
import { readSettings, type Settings } from './settings';

/** Makes this process the server: set up by its environment, and stopped by a signal. */
export async function runServer(
  sourcesFor: (settings: Settings) => EngineSources,
) {
  // Node would print the error's message, which may quote a user.
  process.on('unhandledRejection', error =>
    console.error(`Unhandled ${traceOf(error)}`),
  );
  process.on('uncaughtException', error => exitWith(`Fatal ${traceOf(error)}`));

  const server = await start(sourcesFor).catch((error: Error) =>
    exitWith(`The server could not start.\n${error.message}`),
  );

  // The listeners stay, since Ctrl-C arrives from both the terminal and npm.
  await new Promise(stop => process.on('SIGTERM', stop).on('SIGINT', stop));
  console.log('Stopping once the requests under way are answered.');
  await server.close();
  process.exit(0);
}

async function start(sourcesFor: (settings: Settings) => EngineSources) {
  const settings = readSettings(process.env);
  return startServer(settings, sourcesFor(settings));
}

function exitWith(message: string): never {
  console.error(message);
  process.exit(1);
}
