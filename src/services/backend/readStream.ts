import {
  streamUpdate,
  type CallContext,
  type StreamEvent,
} from '@wayword/contract/stream';
import { createParser } from 'eventsource-parser';

/** Follows an event stream whose text so far is handed in again and again. */
export function readStream(onUpdate: CallContext['onUpdate']) {
  const ending: Partial<Record<StreamEvent, string>> = {};
  let read = 0;
  const parser = createParser({
    onEvent({ event, data }) {
      if (event === 'update') {
        onUpdate?.(streamUpdate.parse(JSON.parse(data)));
      } else if (event === 'done' || event === 'error') {
        ending[event] = data;
      }
    },
  });
  return (textSoFar: string) => {
    const fresh = textSoFar.slice(read);
    read += fresh.length;
    parser.feed(fresh);
    return ending;
  };
}
