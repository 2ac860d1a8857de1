// React Native's network in place of axios's adapter, by the rules of NetworkingModule.kt and RCTNetworking.mm.
import { gunzipSync, gzipSync } from 'node:zlib';
import { AxiosError, CanceledError } from 'axios';
import { Platform } from 'react-native';
import { http } from '@/store/http';

/** The headers and bytes that leave the phone. */
function onTheWire({ headers: given, data }) {
  const headers = Object.fromEntries(
    Object.entries(given.toJSON(true)).map(([name, value]) => [name.toLowerCase(), value]),
  );
  if (Platform.OS === 'android' && typeof data !== 'string') delete headers['content-encoding'];
  if (data === undefined || data === null) return { headers };
  const bytes = Buffer.from(data);
  // iOS compresses whatever it is given, bytes that are compressed already too.
  return { headers, body: headers['content-encoding'] === 'gzip' ? gzipSync(bytes) : bytes };
}

const networkError = (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

// Android reports as a timeout only a SocketTimeoutException, which its call timeout is not.
const timeoutError = (config) =>
  Platform.OS === 'android'
    ? networkError(config)
    : new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);

const underWay = new Set();

/** Gives each request to `serve(config, wire)`, which answers `{ status, data, headers }`, or nothing for no signal. */
export function connect(serve) {
  http.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const timer = config.timeout ? setTimeout(() => fail(timeoutError(config)), config.timeout) : undefined;
      const end = (settle) => (outcome) => {
        clearTimeout(timer);
        underWay.delete(cut);
        settle(outcome);
      };
      const fail = end(reject);
      const cut = () => fail(networkError(config));
      underWay.add(cut);
      config.signal?.addEventListener('abort', () => fail(new CanceledError(undefined, config)));
      (async () => serve(config, onTheWire(config)))().then(
        (served) => (served ? end(resolve)({ headers: {}, ...served, config }) : cut()),
        fail,
      );
    });
}

/** Ends the requests that are under way, and answers no more. */
export function disconnect() {
  connect(() => undefined);
  for (const cut of underWay) cut();
}

class Reply {
  constructor(status, data, headers) {
    Object.assign(this, { status, data, headers });
  }
}

/** For a route that answers with another status than 200. */
export const reply = (status, data, headers = {}) => new Reply(status, data, headers);

/** A route that takes the request and never answers. */
export const silence = () => new Promise(() => {});

/**
 * Answers routes such as `'GET /weather'`; with any other, the phone has no signal, and has not noticed.
 * A route is its answer, or a function of axios's config, whose `data` is the body as a server would read it.
 */
export function answer(answers = {}) {
  const routes = { 'GET /health': { status: 'ok' }, ...answers };
  connect(async (config, { headers, body }) => {
    const route = routes[`${config.method.toUpperCase()} ${config.url.split('?')[0]}`];
    if (route === undefined) return undefined;
    const data = body && String(headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body);
    const answered = await (typeof route === 'function' ? route({ ...config, data }) : route);
    return answered instanceof Reply ? answered : { status: 200, data: answered };
  });
}
