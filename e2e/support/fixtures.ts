import { expect, test as base } from '@playwright/test';
import { createGrower } from './growers';
import { PHONE } from './phone';
import { startServer } from './server';

/** Collects what no journey may do: throw in the page, or ask any address but our own. */
function watch(context, faults) {
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('request', (request) => {
    if (!/^(data:|blob:|http:\/\/127\.0\.0\.1:)/.test(request.url())) faults.push(`Asked ${request.url()}`);
  });
  context.on('console', (message) => {
    if (/Content Security Policy/.test(message.text())) faults.push(message.text());
  });
}

export const test = base.extend({
  // One server for each worker; tests keep apart by using accounts of their own.
  server: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  faults: [
    async ({ context }, use) => {
      const faults = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  grower: ({ server }, use) => createGrower(server.url).then(use),
  /** Opens another browser, with storage of its own. */
  newPhone: async ({ browser, faults }, use) => {
    const contexts = [];
    await use(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      watch(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
