import {expect, type Page} from '@playwright/test';
import {test} from './fixtures';
import {toggleSwitch} from './interactions';
import {SCREEN_TRAVERSALS} from './screenTraversal';

/** Returns the texts that extend beyond the left or right edge of an ancestor, unless they scroll or truncate. */
function listOverflowingTexts(page: Page) {
  // react-native-web renders Text with dir="auto".
  return page.locator('main :is(div, h1)[dir="auto"]:visible').evaluateAll(textElements => {
    function exceedsAncestor(text: Element, ancestor: Element | null): boolean {
      if (!ancestor || getComputedStyle(ancestor).overflowX === 'auto') return false;
      const textLeft = text.getBoundingClientRect().left;
      const {left, right, width} = ancestor.getBoundingClientRect();
      const overflowPx = Math.max(left - textLeft, textLeft + text.scrollWidth - right);
      // An ancestor with display: contents has no width, and scrollWidth is rounded to whole pixels.
      return (width > 0 && overflowPx > 1) || exceedsAncestor(text, ancestor.parentElement);
    }

    return textElements
      .filter(text => getComputedStyle(text).textOverflow !== 'ellipsis' && exceedsAncestor(text, text))
      .map(text => text.textContent);
  });
}

test.use({viewport: {width: 375, height: 667}});

for (const {name, visitScreens} of SCREEN_TRAVERSALS) {
  test(`no text overflows horizontally on the ${name} at the largest size`, async ({page}) => {
    await toggleSwitch(page, 'Largest text');
    await expect(page.getByText(/^Choose how often/)).toHaveCSS('font-size', '47.6px');

    await visitScreens(page, async screenName => {
      expect.soft(await listOverflowingTexts(page), screenName).toEqual([]);
    });
  });
}
