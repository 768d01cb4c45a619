import {test as baseTest, expect} from '@playwright/test';

// A Thursday, in the time zone of playwright.config.ts.
const NOW = '2027-01-14T09:41:00-05:00';

/** Opens the preview as a fresh install at `NOW`. An uncaught exception or a console error fails the test. */
export const test = baseTest.extend({
  page: async ({page}, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', error => errorMessages.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await page.clock.setFixedTime(NOW);
    await page.goto('/');

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});
