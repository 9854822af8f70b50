import { test as base, expect } from '@playwright/test';

import { leavesLoopback } from './loopback';

export { expect };

/** Runs `runTest`, then fails on any uncaught error and any request that tried to leave loopback. */
async function guardContext(context, runTest) {
  const blockedUrls = [];
  const uncaughtErrors = [];
  await context.route(leavesLoopback, (route) => {
    blockedUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(leavesLoopback, (socket) => {
    blockedUrls.push(socket.url());
    return socket.close();
  });
  context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));

  await runTest();

  expect(blockedUrls, 'requests to hosts other than loopback').toEqual([]);
  expect(uncaughtErrors, 'uncaught page errors').toEqual([]);
}

export const test = base.extend({
  async context({ context }, provide) {
    await guardContext(context, () => provide(context));
  },
  /** A page in a second browser context, whose stored diary is empty. */
  async newPhonePage({ browser }, provide) {
    const context = await browser.newContext();
    await guardContext(context, async () => provide(await context.newPage()));
    await context.close();
  },
});
