import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {getButton} from './interactions';
import {SCREEN_TRAVERSALS} from './screenTraversal';

const AXE_OPTIONS = {
  // Requires a tab stop for keyboard scrolling in browsers. VoiceOver scrolls a UIScrollView without one.
  rules: {'scrollable-region-focusable': {enabled: false}},
  // iOS allows a value on a button, where ARIA does not. VoiceOver reads a stepper's value after each press.
  checks: {'aria-allowed-attr': {options: {button: ['aria-valuetext']}}},
};

async function listViolations(page: Page) {
  // Legacy mode analyzes within the page, which is faster and only omits cross-origin frames.
  const {violations} = await new AxeBuilder({page})
    .include('main')
    .options(AXE_OPTIONS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({colorScheme});

    for (const {name, visitScreens} of SCREEN_TRAVERSALS) {
      test(`axe finds no violation on the ${name}`, async ({page}) => {
        await visitScreens(page, async screenName => {
          expect.soft(await listViolations(page), screenName).toEqual([]);
        });
      });
    }

    test('axe finds no violation on the database error screen', async ({page, context}) => {
      await getButton(page, 'Next').waitFor();
      // A second tab cannot open the database while the first one holds it.
      const secondPage = await context.newPage();
      await secondPage.goto('/');
      await getButton(secondPage, 'Retry').waitFor();

      expect(await listViolations(secondPage)).toEqual([]);
    });
  });
}
