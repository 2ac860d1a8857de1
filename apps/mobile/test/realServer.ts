import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { connect } from './network';

// It finds the project's root with `import.meta`, which Jest lacks.
jest.mock('../../../scripts/steps.mjs', () => ({ ROOT: require('node:path').join(__dirname, '../../..') }));
export { startServer } from '../../../e2e/support/server';

async function send(url, method, { headers, body }) {
  const response = await new Promise((resolve, reject) => {
    request(url, { method, headers, agent: false }, resolve).on('error', reject).end(body);
  });
  return { status: response.statusCode, headers: response.headers, data: String(await buffer(response)) };
}

/** Calls the server as another device would. */
export async function call({ url }, route, { token, json } = {}) {
  const [method, path] = route.split(' ');
  const headers = {
    ...(json && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return JSON.parse((await send(url + path, method, { headers, body: JSON.stringify(json) })).data);
}

/** Puts the phone on a link to the server. The list that it returns grows with each request that was answered. */
export function linkTo({ url }) {
  const sent = [];
  connect(async (config, wire) => {
    const query = new URLSearchParams(config.params).toString();
    const reply = await send(url + config.url + (query && `?${query}`), config.method, wire);
    sent.push({ path: config.url, status: reply.status, ...wire });
    return reply;
  });
  return sent;
}
