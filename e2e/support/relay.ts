import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Stands between the browser and our server, where Playwright's routes cannot: it also sees a service worker's requests.
 * Set `down` to refuse them, and `rewrites[path]` to change a file's text.
 */
export async function startRelay(target) {
  const relay = { asked: [], down: false, rewrites: {} };
  const server = createServer((incoming, outgoing) => {
    if (relay.down) return incoming.socket.destroy();
    relay.asked.push(incoming.url);
    const rewrite = relay.rewrites[incoming.url.split('?')[0]];
    const options = { method: incoming.method, headers: rewrite ? {} : incoming.headers, agent: false };
    const onward = request(target + incoming.url, options, async (reply) => {
      if (!rewrite) return reply.pipe(outgoing.writeHead(reply.statusCode, reply.headers));
      const { 'content-length': length, etag, 'last-modified': modified, ...headers } = reply.headers;
      outgoing.writeHead(reply.statusCode, headers).end(rewrite(String(await buffer(reply))));
    });
    incoming.pipe(onward).on('error', () => outgoing.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const stop = () => server.close().closeAllConnections();
  return Object.assign(relay, { url: `http://127.0.0.1:${server.address().port}`, stop });
}
