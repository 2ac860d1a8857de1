import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * A stand-in for the operator's forecast server, on loopback. `answer(query, response)` returns the body to
 * send as JSON, or nothing if it deals with the response itself.
 */
export async function startForecastServer(answer) {
  const source = { answer, calls: [] as URL[], hasElevationModel: true, url: '', close };
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, source.url);
    if (url.pathname === '/v1/elevation')
      return void response.end(`{"elevation":[${source.hasElevationModel ? '412.0' : 'nan'}]}`);
    source.calls.push(url);
    const body = await source.answer(url.searchParams, response);
    if (body) response.setHeader('content-type', 'application/json').end(JSON.stringify(body));
  });
  function close() {
    server.closeAllConnections();
    server.close();
  }
  await once(server.listen(0, '127.0.0.1'), 'listening');
  source.url = `http://127.0.0.1:${server.address().port}`;
  return source;
}
