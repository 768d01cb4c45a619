import fc from 'fast-check';
import {runCleanups} from './cleanup';
import {DEFAULT_TIME_ZONE, setTimeZone} from './time';

fc.configureGlobal({seed: Number(process.env.TEST_SEED ?? 20270104)});
setTimeZone(DEFAULT_TIME_ZONE);

afterEach(async () => {
  await runCleanups();
  setTimeZone(DEFAULT_TIME_ZONE);
});
