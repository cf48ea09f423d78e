/** Takes one line for the operator. Requests, addresses and users' text never reach it. */
export type Log = (line: string) => void;

/** What kind of error it is and where it arose. Its message may quote a user, so it is left out. */
export function traceOf(error: unknown) {
  if (!(error instanceof Error)) {
    return `a thrown ${typeof error}`;
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return [error.name, ...frames].join('\n');
}
