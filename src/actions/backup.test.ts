import {buildActivity, buildGoal} from '../../test/builders';
import {createFakeFiles} from '../../test/fakes/fakeFiles';
import {buildSampleBackup, buildSampleSettings, SAMPLE_WEEK_SCORES} from '../../test/sampleBackup';
import {createTestContext, launchStore, loadWeekScore} from '../../test/testContext';
import {parseLocalTime} from '../../test/time';
import {backUpData, pickBackup, readCurrentDataSummary, restoreBackup} from './backup';
import {parseBackup, serializeBackup} from './backupCodec';

const NOW = '2028-03-01 22:00';

async function createContext(initialState = {}) {
  return {...(await createTestContext({now: NOW, ...initialState})), files: createFakeFiles()};
}

function createSampleContext() {
  return createContext({...buildSampleBackup().tables, settings: buildSampleSettings()});
}

function createFilesWithPick(outcome) {
  const files = createFakeFiles();
  files.setPickOutcome(outcome);
  return files;
}

describe('backUpData', () => {
  test('shares every stored row, including those outside the loaded range', async () => {
    const context = await createSampleContext();

    await backUpData(context);

    const {tables} = await parseBackup(context.files.sharedFiles[0]?.text ?? '');
    expect(tables).toEqual(buildSampleBackup().tables);
  });

  test('names the file after the local date', async () => {
    const context = await createContext();

    await backUpData(context);

    expect(context.files.sharedFiles[0]?.name).toBe('flexible-fitness-backup-2028-03-01.json');
  });

  test('does not extend the loaded range', async () => {
    const context = await createSampleContext();

    await backUpData(context);

    expect(context.store.hasActivitiesLoadedSince('2027-06-01')).toBe(false);
  });

  test('sets lastBackupAt when the share completes', async () => {
    const context = await createContext();

    expect(await backUpData(context)).toEqual({status: 'completed'});
    expect(context.store.getSettings().lastBackupAt).toBe(parseLocalTime(NOW));
  });

  test('keeps lastBackupAt when the share is cancelled', async () => {
    const context = await createContext();
    context.files.setShareOutcome('cancelled');

    expect(await backUpData(context)).toEqual({status: 'cancelled'});
    expect(context.store.getSettings().lastBackupAt).toBeNull();
  });

  test('keeps lastBackupAt when the share fails', async () => {
    const context = await createContext();
    context.files.setShareOutcome(new Error('No space left on device'));

    await expect(backUpData(context)).rejects.toThrow('No space left on device');
    expect(context.store.getSettings().lastBackupAt).toBeNull();
  });

  test('reports a file that fails validation, and keeps lastBackupAt', async () => {
    const activity = buildActivity('2027-01-04 07:00', {goalId: null, source: 'health'});
    const context = await createContext({activities: [activity]});

    expect(await backUpData(context)).toMatchObject({
      status: 'unrestorable',
      problem: {column: 'externalId'},
    });
    expect(context.store.getSettings().lastBackupAt).toBeNull();
  });

  test('reports a file whose UTF-8 size exceeds the limit', async () => {
    const activity = buildActivity('2027-01-04 07:00', {goalId: null, sourceName: '走'.repeat(17_000_000)});
    const context = await createContext({activities: [activity]});

    expect(await backUpData(context)).toEqual({status: 'unrestorable', problem: {cause: 'tooLarge'}});
  });

  test('completes progress before the share sheet opens', async () => {
    const context = await createSampleContext();
    context.files.setShareOutcome(new Error('Share failed'));
    const onProgress = jest.fn();

    await expect(backUpData(context, onProgress)).rejects.toThrow('Share failed');
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('a history of several pages', () => {
  // Groups of seven share a startAt, so page boundaries fall inside a group.
  const activities = Array.from({length: 2500}, (_, index) => {
    const activity = buildActivity('2027-01-04 07:00', {id: String(index)});
    return {...activity, startAt: activity.startAt + Math.floor(index / 7)};
  });

  test('is read whole and in order', async () => {
    const {store} = await createContext({goals: [buildGoal()], activities});

    expect((await store.readAllTables()).activities).toEqual(activities);
  });

  test('is restored with progress during the write', async () => {
    const fractions: number[] = [];

    await restoreBackup(
      await createContext(),
      buildSampleBackup({activities: activities.slice(0, 400)}),
      fraction => fractions.push(fraction),
    );

    expect(fractions).toEqual([0, 0.45, 0.9, 1]);
  });
});

describe('pickBackup', () => {
  test('returns null when the picker is cancelled', async () => {
    expect(await pickBackup(createFilesWithPick(null))).toBeNull();
  });

  test('returns the backup with a summary of its visible goals and activities', async () => {
    const files = createFilesWithPick(await serializeBackup(buildSampleBackup()));

    expect(await pickBackup(files)).toEqual({
      status: 'valid',
      backup: buildSampleBackup(),
      summary: {
        goalCount: 2,
        activityCount: 7,
        firstStartAt: parseLocalTime('2027-01-04 07:00'),
        lastStartAt: parseLocalTime('2027-01-21 12:00'),
      },
    });
  });

  test.each([
    [50_000_000, 'unreadable'],
    [50_000_001, 'tooLarge'],
  ])('refuses %i bytes of invalid UTF-8 as %s', async (byteCount, cause) => {
    const files = createFilesWithPick(new Uint8Array(byteCount).fill(0xff));

    expect(await pickBackup(files)).toEqual({status: 'invalid', problem: {cause}});
  });

  test.each([
    ['valid', () => serializeBackup(buildSampleBackup())],
    ['invalid', async () => '{}'],
    ['unreadable', async () => Uint8Array.of(0xff)],
    ['too large', async () => new Uint8Array(50_000_001)],
  ])('removes the temporary copy when the file is %s', async (_description, buildContents) => {
    const files = createFilesWithPick(await buildContents());

    await pickBackup(files);

    expect(files.countTemporaryCopies()).toBe(0);
  });
});

describe('readCurrentDataSummary', () => {
  test('counts activities outside the loaded range', async () => {
    expect(await readCurrentDataSummary(await createSampleContext())).toMatchObject({activityCount: 7});
  });

  test('returns null when the read fails', async () => {
    const context = await createSampleContext();
    jest.spyOn(console, 'warn').mockImplementation();
    context.databaseFile.failReads();

    expect(await readCurrentDataSummary(context)).toBeNull();
  });
});

describe('restoreBackup', () => {
  const cyclingState = {
    goals: [buildGoal({name: 'Cycling'})],
    activities: [buildActivity('2028-03-01 07:00', {type: 'cycling'})],
  };

  test('replaces every goal, snapshot, pause and activity', async () => {
    const context = await createContext(cyclingState);

    await restoreBackup(context, buildSampleBackup());

    const {store} = await launchStore(context);
    expect(await store.readAllTables()).toEqual({
      ...buildSampleBackup().tables,
      settings: [expect.anything()],
    });
  });

  test.each(Object.entries(SAMPLE_WEEK_SCORES))('scores the week of %s as %i', async (weekStart, score) => {
    const context = await createContext(cyclingState);

    await restoreBackup(context, buildSampleBackup());

    expect(await loadWeekScore(context, weekStart)).toBe(score);
  });

  test('changes nothing when the commit fails', async () => {
    const context = await createContext(cyclingState);
    const expectedTables = await context.store.readAllTables();
    context.databaseFile.failWrites();

    await expect(restoreBackup(context, buildSampleBackup())).rejects.toThrow('disk I/O error');
    expect(await context.store.readAllTables()).toEqual(expectedTables);
  });

  test('does not extend the loaded range', async () => {
    const context = await createContext();

    await restoreBackup(context, buildSampleBackup());

    expect(context.store.hasActivitiesLoadedSince('2027-06-01')).toBe(false);
  });

  test.each([true, false])(
    'keeps permission-dependent settings that are %p on the device',
    async isEnabled => {
      const buildFlags = value => ({healthImportEnabled: value, healthConnected: value, reminderOn: value});
      const context = await createContext({settings: buildFlags(isEnabled)});

      await restoreBackup(
        context,
        buildSampleBackup({settings: [buildSampleSettings(buildFlags(!isEnabled))]}),
      );

      expect(context.store.getSettings()).toMatchObject(buildFlags(isEnabled));
    },
  );
});
