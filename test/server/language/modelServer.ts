import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export const event = (content, ending = null) =>
  `data: ${JSON.stringify({ choices: [{ delta: { content }, finish_reason: ending }] })}\n\n`;

export const says = text => response =>
  response.end(`${event(text, 'stop')}data: [DONE]\n\n`);

/** A stand-in for an operator's model server, for faults that a real one won't show on demand. */
export async function startModelServer(answer) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, body: await json(request) });
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
