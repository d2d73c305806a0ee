import { test as baseTest, expect } from '@playwright/test';

/** Opens the app, and fails the test when the page logs an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await page.goto('/');
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
