import {expect, type Page} from '@playwright/test';
import type {HealthRecords} from '../fakes/fakeHealthKit';
import {buildDailySamples, buildRawHrvSample, buildRawWorkout} from '../healthBuilders';
import {test} from './fixtures';
import {completeOnboarding, connectHealth, getButton, openTab} from './interactions';

async function importRecordsFile(page: Page, records: HealthRecords) {
  await page.getByLabel('Health records file').setInputFiles({
    name: 'records.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(records)),
  });
  await page.getByText('Loaded. The next import reads it.').waitFor();
  await connectHealth(page);
}

test.beforeEach(({page}) => completeOnboarding(page));

test('imports the workouts of a records file in place of the sample workouts', async ({page}) => {
  const workout = buildRawWorkout('2027-01-12 07:00', {activityName: 'Hiking', duration: 1920});

  await importRecordsFile(page, {workouts: [workout]});

  await openTab(page, 'History');
  await expect(getButton(page, /Apple Health/)).toHaveAccessibleName(
    /^Hiking, 32 min, Tuesday, January 12, 7:00\sAM/,
  );
});

test('shows the recovery banner for the samples of a records file', async ({page}) => {
  const hrvSamples = buildDailySamples(buildRawHrvSample, '2027-01-14', [70, 70, 70, 70, 70, 70, 70, 50]);

  await importRecordsFile(page, {hrvSamples});

  await openTab(page, 'Today');
  await expect(page.getByText('HRV is 50 ms, well below your usual 70.')).toBeVisible();
});
