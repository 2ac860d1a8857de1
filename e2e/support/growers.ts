import { randomUUID } from 'node:crypto';

export const newEmail = () => `${randomUUID()}@example.org`;

/** An onboarded account with a client of the HTTP API, for setting a scene and checking what the server holds. */
export async function createGrower(url, { email = newEmail(), ...fields } = {}) {
  const headers = {};
  const call = async (method, path, body?) => {
    const json = body && { 'content-type': 'application/json' };
    const reply = await fetch(url + path, {
      method,
      headers: { ...headers, ...json },
      body: body && JSON.stringify(body),
    });
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    return reply.status === 204 ? undefined : reply.json();
  };
  const { token } = await call('POST', '/auth/verify', { email, code: '000000' });
  headers.authorization = `Bearer ${token}`;
  const profile = await call('PUT', '/me', {
    displayName: 'Test grower',
    level: 'amateur',
    region: 'FR-BRE',
    ...fields,
  });
  const save = async (resource, ...records) => {
    for (let from = 0; from < records.length; from += 1000) {
      const ops = records.slice(from, from + 1000).map((record) => ({ resource, record }));
      const { results } = await call('POST', '/sync', { ops, pull: false });
      const refused = results.find(({ status }) => status !== 200);
      if (refused) throw new Error(JSON.stringify(refused));
    }
  };
  return { url, email, token, profile, call, save };
}
