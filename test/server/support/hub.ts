import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';

/** A model hub on this machine. `hub.answer` can be replaced to misbehave. */
export async function startHub() {
  const files = new Map();
  const server = createServer((request, response) => {
    const { url, headers } = request;
    hub.requests.push({ url, ...headers });
    const whole = files.get(url);
    const start = Number(headers.range?.match(/\d+/)[0] ?? 0);
    response.statusCode = start > 0 ? 206 : 200;
    hub.answer(response, whole.subarray(start), whole);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const hub = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    answer: (response, wanted, _whole) => response.end(wanted),
    /** Puts a file on the hub, and returns its pin. */
    publish(file, content) {
      files.set(`/maker/model/resolve/rev1/${file}`, content);
      return {
        repo: 'maker/model',
        revision: 'rev1',
        file,
        bytes: content.length,
        sha256: createHash('sha256').update(content).digest('hex'),
      };
    },
  };
  return hub;
}
