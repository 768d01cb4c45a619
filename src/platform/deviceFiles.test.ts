import {existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {createTemporaryDirectory} from '../../test/cleanup';
import {nodeFileSystem} from '../../test/nodeFileSystem';
import {createDeviceFiles} from './deviceFiles';

const CSV_FILE = {name: 'all 100%.csv', text: 'é'};

function createAdapter(cacheDirectory = createTemporaryDirectory()) {
  const share = jest.fn().mockResolvedValue({action: 'sharedAction'});
  const pick = jest.fn();
  const files = createDeviceFiles({
    share: {share, sharedAction: 'sharedAction'},
    documentPicker: {
      pick,
      errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
      isErrorWithCode: (error: object) => 'code' in error,
    },
    fileSystem: nodeFileSystem,
    cacheDirectory,
  });
  return {files, share, pick, cacheDirectory};
}

async function pickCopy(contents) {
  const {files, pick} = createAdapter();
  const path = join(createTemporaryDirectory(), 'sauvegarde été #2.json');
  writeFileSync(path, contents);
  pick.mockResolvedValue([{uri: pathToFileURL(path).href, size: null}]);
  return {file: await files.pickFile(), path};
}

describe('shareTextFile', () => {
  test.each([
    ['without a byte order mark', 'é', 'c3a9'],
    ['with a byte order mark', '\uFEFFé', 'efbbbfc3a9'],
  ])('shares the UTF-8 bytes of text %s', async (_description, text, expectedHex) => {
    const {files, share} = createAdapter();
    let sharedHex;
    share.mockImplementation(async ({url}) => {
      sharedHex = readFileSync(fileURLToPath(url), 'hex');
      return {action: 'sharedAction'};
    });

    await files.shareTextFile({...CSV_FILE, text});

    expect(sharedHex).toBe(expectedHex);
  });

  test.each([
    ['sharedAction', 'completed'],
    ['dismissedAction', 'cancelled'],
  ])('maps %s to %s', async (action, status) => {
    const {files, share} = createAdapter();
    share.mockResolvedValue({action});

    expect(await files.shareTextFile(CSV_FILE)).toBe(status);
  });

  test.each(['sharedAction', 'dismissedAction'])('removes the file after %s', async action => {
    const {files, share, cacheDirectory} = createAdapter();
    share.mockResolvedValue({action});

    await files.shareTextFile(CSV_FILE);

    expect(readdirSync(cacheDirectory)).toEqual([]);
  });

  test('removes the file when the share fails', async () => {
    const {files, share, cacheDirectory} = createAdapter();
    share.mockRejectedValue(new Error('Share failed'));

    await expect(files.shareTextFile(CSV_FILE)).rejects.toThrow('Share failed');
    expect(readdirSync(cacheDirectory)).toEqual([]);
  });

  test('returns completed when the removal fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(nodeFileSystem, 'unlink').mockRejectedValue(new Error('Failed to unlink'));

    expect(await createAdapter().files.shareTextFile(CSV_FILE)).toBe('completed');
  });

  test('removes the file of an interrupted share at launch', async () => {
    const cacheDirectory = createTemporaryDirectory();
    mkdirSync(join(cacheDirectory, 'share'));
    writeFileSync(join(cacheDirectory, 'share/backup.json'), '{}');

    createAdapter(cacheDirectory);
    await setImmediate();

    expect(readdirSync(cacheDirectory)).toEqual([]);
  });
});

describe('pickFile', () => {
  test('reads the text from a percent-encoded URI', async () => {
    const {file} = await pickCopy('é');

    expect(await file?.readText()).toBe('é');
  });

  test('reads the byte count when the picker reports no size', async () => {
    const {file} = await pickCopy('é');

    expect(await file?.readByteCount()).toBe(2);
  });

  test('removes the copy', async () => {
    const {file, path} = await pickCopy('é');

    await file?.removeCopy();

    expect(existsSync(path)).toBe(false);
  });

  test('returns null for OPERATION_CANCELED', async () => {
    const {files, pick} = createAdapter();
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pickFile()).toBeNull();
  });

  test('rejects for any other error code', async () => {
    const {files, pick} = createAdapter();
    pick.mockRejectedValue({code: 'NULL_PRESENTER'});

    await expect(files.pickFile()).rejects.toEqual({code: 'NULL_PRESENTER'});
  });
});
