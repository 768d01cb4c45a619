import {expect} from '@playwright/test';
import {test} from './fixtures';
import {getButton} from './interactions';
import {SCREEN_TRAVERSALS} from './screenTraversal';

for (const {name, visitScreens} of SCREEN_TRAVERSALS) {
  test(`requests only the preview's origin from launch through the ${name}`, async ({
    page,
    context,
    baseURL,
  }) => {
    const origins = new Set<string>();
    await getButton(page, 'Next').waitFor();
    context.on('request', request => origins.add(new URL(request.url()).origin));
    await page.reload();

    await visitScreens(page, async screenName => {
      expect([...origins], screenName).toEqual([baseURL]);
    });
  });
}
