// The child process of processKill.test.ts. It repeats WRITE_CYCLE on DATABASE_PATH until it is killed, and
// prints one byte before the launch, one after it, and one after each write.
import {writeSync} from 'node:fs';
import {createDevice, launchApp} from './testApp';
import {WRITE_CYCLE} from './writeCycle';

function printProgress(): void {
  // Unlike process.stdout, writeSync has no buffer that the kill could discard.
  writeSync(process.stdout.fd, '.');
}

async function main(): Promise<void> {
  printProgress();
  const app = await launchApp(createDevice(process.env.DATABASE_PATH));
  printProgress();
  for (;;) {
    for (const runWrite of WRITE_CYCLE) {
      await runWrite(app);
      printProgress();
    }
  }
}

void main();
