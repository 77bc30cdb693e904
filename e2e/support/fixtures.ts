import { test as baseTest, expect } from '@playwright/test';

/** A test that also fails on a console error, an uncaught error or a request beyond localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`Console error: ${message.text()}`);
    });
    page.on('pageerror', (error) => errors.push(`Uncaught error: ${error.message}`));
    page.context().on('request', (request) => {
      const { hostname } = new URL(request.url());
      if (hostname && hostname !== 'localhost') errors.push(`Remote request: ${request.url()}`);
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
