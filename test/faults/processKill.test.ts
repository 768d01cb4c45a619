import {buildSync} from 'esbuild';
import fc from 'fast-check';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {runCleanups} from '../cleanup';
import {DEFAULT_TIME_ZONE} from '../time';
import {createDevice, launchApp, readTables} from './testApp';
import {WRITE_CYCLE} from './writeCycle';

const KILL_COUNT = Number(process.env.FAULT_KILL_COUNT ?? 12);
const TIMEOUT_MS = 60_000 + KILL_COUNT * 2000;
const LAUNCH_BYTE_COUNT = 2;

/** The kill follows `delayMs` after the writer has printed `byteCount` bytes. */
interface KillMoment {
  byteCount: number;
  delayMs: number;
}

const killMomentArbitrary = fc.noBias(
  fc.record({
    byteCount: fc.integer({min: 1, max: LAUNCH_BYTE_COUNT + WRITE_CYCLE.length}),
    delayMs: fc.oneof(fc.nat(3), fc.nat(40)),
  }),
);

function bundleWriter() {
  const {outputFiles} = buildSync({
    entryPoints: [join(__dirname, 'writerProcess.ts')],
    bundle: true,
    platform: 'node',
    external: ['libsql'],
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

/** Returns the rows before each step of an uninterrupted cycle. */
async function listCycleStates() {
  const app = await launchApp();
  const states = [];
  for (const runWrite of WRITE_CYCLE) {
    states.push(await readTables(app));
    await runWrite(app);
  }
  return states;
}

/** Resolves with the number of writes that the process acknowledged. */
async function runWriterUntilKilled(source: string, databasePath: string, {byteCount, delayMs}: KillMoment) {
  const writer = spawn(process.execPath, ['-'], {
    cwd: __dirname,
    env: {DATABASE_PATH: databasePath, TZ: DEFAULT_TIME_ZONE},
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  let printedByteCount = 0;
  let killTimer: NodeJS.Timeout | undefined;
  writer.stdout.on('data', (bytes: Buffer) => {
    printedByteCount += bytes.length;
    if (printedByteCount >= byteCount) killTimer ??= setTimeout(() => writer.kill('SIGKILL'), delayMs);
  });
  writer.stdin.end(source);
  await once(writer, 'close');
  expect(writer.signalCode).toBe('SIGKILL');
  return Math.max(0, printedByteCount - LAUNCH_BYTE_COUNT);
}

test(
  'SIGKILL keeps every acknowledged write, and all or none of the running one',
  async () => {
    const source = bundleWriter();
    const states = await listCycleStates();

    const property = fc.asyncProperty(killMomentArbitrary, async killMoment => {
      const device = createDevice();
      const writeCount = await runWriterUntilKilled(source, device.databasePath, killMoment);
      const allowedStates = [writeCount, writeCount + 1].map(count => states[count % states.length]);

      const app = await launchApp(device);

      expect(allowedStates).toContainEqual(await readTables(app));
      expect(await app.database.execute('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
      expect(await app.database.execute('PRAGMA foreign_key_check')).toEqual([]);
    });

    // Process scheduling is not reproducible, so a failure is not shrunk.
    await fc.assert(property, {
      numRuns: KILL_COUNT,
      endOnFailure: true,
      plugins: [fc.afterEach(runCleanups)],
    });
  },
  TIMEOUT_MS,
);
